export * from './errors';
export * from './fieldSchemas';
export * from './paging';
export * from './route';

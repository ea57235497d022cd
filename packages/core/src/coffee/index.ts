export * from './billing';
export * from './pricing';
export * from './routes';
export * from './wallet';

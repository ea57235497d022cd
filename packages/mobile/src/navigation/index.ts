export type * from './routes';
export * from './TabScreen';
export * from './useOpenTab';

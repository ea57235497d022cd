export * from './newsItem';
export * from './routes';

export * from './chartSettings';
export * from './drawing';
export * from './record';
export * from './routes';
export * from './watchlist';

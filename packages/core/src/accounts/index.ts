export * from './routes';
export * from './signIn';
export * from './user';

export * from './report';
export * from './reportText';
export * from './routes';

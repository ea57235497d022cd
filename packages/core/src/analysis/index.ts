export * from './council';
export * from './disclaimer';
export * from './figures';
export * from './formatFigure';
export * from './percentChange';
export * from './quickScan';
export * from './routes';
export * from './run';

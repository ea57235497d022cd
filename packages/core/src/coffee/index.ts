export * from './billing';
export * from './pricing';
export * from './wallet';

export * from './chartLayers';
export * from './median';
export * from './overview';
export * from './profile';
export * from './screeners';

export * from './foldText';
export * from './locale';
export * from './numberFormat';
export * from './priceFormat';
export * from './priceInput';
export * from './timeFormat';

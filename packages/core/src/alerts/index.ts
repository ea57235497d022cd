export * from './describeFiredAlert';
export * from './priceAlert';
export * from './routes';

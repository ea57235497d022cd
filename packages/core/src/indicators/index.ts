export * from './bollinger';
export * from './column';
export * from './ema';
export * from './macd';
export * from './rsi';
export * from './sma';

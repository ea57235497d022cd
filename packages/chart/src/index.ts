export type * from './chartProps';
export * from './components/CandleChart';
export * from './drawings/editHistory';
export { createIndicators, type IndicatorSelection } from './indicators/createIndicators';
export { EMA_COLOR_NAMES } from './indicators/ema';
export { getWarmUpCount, type Indicator } from './indicators/indicator';
export { SMA_COLOR_NAMES } from './indicators/sma';
export * from './miniChart/MiniChart';
export * from './theme';

export * from './useFormatters';
export * from './useLocale';

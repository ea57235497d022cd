export type { AppRuntime } from './appRuntime';
export * from './emitter';
export { useRuntime, useServices } from './runtimeContext';
export * from './useIsForeground';

export type { ApiClient } from './apiClient';
export type { Connectivity } from './connectivity';
export * from './hooks';
export { createUserQueryKey } from './queryClient';
export * from './requestError';
export type { ServerClock } from './serverClock';

import { createContext, useContext } from 'react';

import type { AppServices } from '../services';
import type { AppRuntime } from './appRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside AppProviders');
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}

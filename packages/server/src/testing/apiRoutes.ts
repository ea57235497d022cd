import * as core from '@phin/core';
import type { ApiRoute } from '@phin/core';

function isApiRoute(value: unknown): value is ApiRoute {
  return typeof value === 'object' && value !== null && 'method' in value && 'path' in value;
}

/** Every route that core defines, for checks that must leave none out. */
export const API_ROUTES: readonly ApiRoute[] = Object.values<unknown>(core).filter(isApiRoute);

export function getRouteName({ method, path }: ApiRoute): string {
  return `${method} ${path}`;
}

import type { z } from 'zod';

/** One HTTP route. The server derives its validation and OpenAPI document from it, and the app its types. */
export interface ApiRoute {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path with `:name` segments, which `params` describes. */
  path: string;
  summary: string;
  /** `user` requires a bearer token. `optional` also serves guests, but rejects an invalid token. */
  access: 'public' | 'optional' | 'user';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Omitted for a 204 response. */
  response?: z.ZodType;
  /** Defaults to 200, or to 204 without `response`. */
  successStatus?: 201 | 202;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request as a client sends it. */
export type RouteRequest<Route extends ApiRoute> = { [Part in RequestPart & keyof Route]: z.input<Route[Part]> };

/** The request after validation, as a handler receives it. */
export type ParsedRouteRequest<Route extends ApiRoute> = {
  [Part in RequestPart & keyof Route]: z.output<Route[Part]>;
};

export type RouteResponse<Route extends ApiRoute> = Route extends { response: z.ZodType }
  ? z.output<Route['response']>
  : undefined;

export function defineRoute<const Route extends ApiRoute>(route: Route): Route {
  return route;
}

/** Replaces each `:name` segment of `route.path` with the URL-encoded value of `params[name]`. */
export function buildRoutePath(route: ApiRoute, params: Readonly<Record<string, string>> = {}): string {
  return route.path.replace(/:(\w+)/g, (_segment, name: string) => {
    const value = params[name];
    if (value === undefined) throw new Error(`params.${name} is required for ${route.path}`);
    return encodeURIComponent(value);
  });
}

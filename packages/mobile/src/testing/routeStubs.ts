import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { ERROR_STATUS_BY_CODE, type ApiRoute, type ErrorCode, type RouteRequest, type RouteResponse } from '@phin/core';

export type StubRequest<Route extends ApiRoute> = RouteRequest<Route> & { token: string | null };

type StubHandler<Route extends ApiRoute> = (
  request: StubRequest<Route>,
) => RouteResponse<Route> | Promise<RouteResponse<Route>>;

export interface RouteStub {
  route: ApiRoute;
  respond: (request: object) => Promise<{ status: number; data: unknown; headers?: Record<string, string> }>;
}

export interface StubServer {
  /** A later stub replaces an earlier one of the same route. A route without a stub answers 404. */
  addStubs: (...stubs: RouteStub[]) => void;
  getRequests: <Route extends ApiRoute>(route: Route) => StubRequest<Route>[];
  /** While false, every request fails as it does without a connection. */
  isReachable: boolean;
}

export function stubRoute<Route extends ApiRoute>(
  route: Route,
  response: NoInfer<RouteResponse<Route> | StubHandler<Route>>,
): RouteStub {
  const handler = (typeof response === 'function' ? response : () => response) as (request: object) => unknown;
  return { route, respond: async (request) => ({ status: 200, data: await handler(request) }) };
}

export function stubRouteError(route: ApiRoute, code: ErrorCode): RouteStub {
  return {
    route,
    respond: () => Promise.resolve({ status: ERROR_STATUS_BY_CODE[code], data: { code, message: code } }),
  };
}

function matchParams(route: ApiRoute, { method, url = '' }: InternalAxiosRequestConfig): object | null {
  const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
  return match && route.method === method?.toUpperCase() ? { ...match.groups } : null;
}

/** Answers the requests of every API client that is created after this call. */
export function installStubServer(initialStubs: readonly RouteStub[] = []): StubServer {
  const stubByRoute = new Map<ApiRoute, RouteStub>();
  const requests: { route: ApiRoute; request: object }[] = [];
  const server: StubServer = {
    addStubs: (...stubs) => stubs.forEach((stub) => stubByRoute.set(stub.route, stub)),
    getRequests: <Route extends ApiRoute>(route: Route) =>
      requests.filter((entry) => entry.route === route).map((entry) => entry.request as StubRequest<Route>),
    isReachable: true,
  };
  server.addStubs(...initialStubs);

  axios.defaults.adapter = async (config): Promise<AxiosResponse> => {
    if (!server.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const response = { config, headers: {}, statusText: '' };
    const stub = [...stubByRoute.values()].find(({ route }) => matchParams(route, config));
    if (!stub) return { ...response, status: 404, data: { code: 'not_found', message: 'the route has no stub' } };

    const { route } = stub;
    const authorization = config.headers.get('Authorization');
    const request = {
      token: typeof authorization === 'string' ? authorization.replace('Bearer ', '') : null,
      ...(route.params && { params: matchParams(route, config) }),
      ...(route.query && { query: config.params as unknown }),
      ...(route.body && { body: JSON.parse(String(config.data)) as unknown }),
    };
    requests.push({ route, request });
    return { ...response, ...(await stub.respond(request)) };
  };

  return server;
}

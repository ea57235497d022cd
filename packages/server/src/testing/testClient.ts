import type { FastifyInstance, LightMyRequestResponse } from 'fastify';

import { buildRoutePath, type ApiRoute, type RouteRequest, type RouteResponse } from '@phin/core';

export interface TestClient {
  /** Returns the response whatever its status. */
  sendRequest<Route extends ApiRoute>(route: Route, request?: RouteRequest<Route>): Promise<LightMyRequestResponse>;
  /** Returns the response body, and throws on an error status. */
  callRoute<Route extends ApiRoute>(route: Route, request?: RouteRequest<Route>): Promise<RouteResponse<Route>>;
}

interface UntypedRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

/** Returns the body of `response`, and throws on an error status. */
function parseRouteResponse<Route extends ApiRoute>(
  route: Route,
  response: LightMyRequestResponse,
): RouteResponse<Route> {
  if (response.statusCode >= 400) {
    throw new Error(`${route.method} ${route.path} returned ${response.statusCode}: ${response.body}`);
  }
  return (route.response ? response.json<unknown>() : undefined) as RouteResponse<Route>;
}

export function createTestClient(app: FastifyInstance, token?: string): TestClient {
  function sendRequest(route: ApiRoute, request: object = {}): Promise<LightMyRequestResponse> {
    const { params, query, body } = request as UntypedRequest;
    const headers = token === undefined ? {} : { authorization: `Bearer ${token}` };
    return app.inject({ method: route.method, url: buildRoutePath(route, params), query, payload: body, headers });
  }

  return {
    sendRequest,
    callRoute: async (route, request) => parseRouteResponse(route, await sendRequest(route, request)),
  };
}

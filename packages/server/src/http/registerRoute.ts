import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema, RouteShorthandOptions } from 'fastify';

import { errorResponseSchema, type ApiRoute, type ParsedRouteRequest, type RouteResponse } from '@phin/core';

import type { WorkTracker } from '../background/workTracker';
import type { SessionUser } from '../modules/accounts/sessions';
import { ApiError } from './ApiError';

declare module 'fastify' {
  interface FastifyInstance {
    workTracker: WorkTracker;
    findSessionUser(token: string): Promise<SessionUser | null>;
  }
  interface FastifyRequest {
    user: SessionUser | null;
  }
}

export type RouteInput<Route extends ApiRoute> = ParsedRouteRequest<Route> & {
  user: Route['access'] extends 'user' ? SessionUser : SessionUser | null;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** A Buffer is sent as it is, for a response that is already serialized. */
type RouteResult<Route extends ApiRoute> =
  | Promise<Buffer>
  | (Route extends { response: object } ? RouteResponse<Route> | Promise<RouteResponse<Route>> : Promise<void>);

function buildRouteSchema(route: ApiRoute, successStatus: number): FastifySchema {
  return {
    summary: route.summary,
    ...(route.access !== 'public' && { security: [{ bearerToken: [] }] }),
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: {
      ...(route.response && { [successStatus]: route.response }),
      '4xx': errorResponseSchema,
      '5xx': errorResponseSchema,
    },
  };
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

async function authenticateRequest(request: FastifyRequest, route: ApiRoute): Promise<void> {
  const token = getBearerToken(request);
  if (token === undefined && route.access === 'optional') return;
  request.user = token === undefined ? null : await request.server.findSessionUser(token);
  if (request.user === null) throw new ApiError('unauthorized', 'The bearer token is missing, expired or revoked');
}

/** Serves `route`: authenticates, validates the request, and strips the response to the fields of its schema. */
export function registerRoute<Route extends ApiRoute>(
  app: FastifyInstance,
  route: Route,
  handler: (input: RouteInput<Route>) => RouteResult<Route>,
  options: RouteShorthandOptions = {},
): void {
  const successStatus = route.successStatus ?? (route.response ? 200 : 204);
  const { workTracker } = app;
  app.route({
    ...options,
    method: route.method,
    url: route.path,
    schema: buildRouteSchema(route, successStatus),
    // After onRequest, where the rate limit applies, so that a refused request costs no session query.
    preParsing:
      route.access === 'public' ? [] : [(request) => workTracker.trackWork(authenticateRequest(request, route))],
    handler: (request, reply) => {
      const { params, query, body, user } = request;
      reply.code(successStatus);
      // Fastify has validated each part against the schemas of `route`.
      return workTracker.trackWork<unknown>(
        handler({ params, query, body, user, request, reply } as RouteInput<Route>),
      );
    },
  });
}

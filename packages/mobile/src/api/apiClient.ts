import axios, { type AxiosResponse } from 'axios';

import { buildRoutePath, errorResponseSchema, type ApiRoute, type RouteRequest, type RouteResponse } from '@phin/core';

import { createEmitter } from '../runtime/emitter';
import { isKnownErrorCode, RequestError } from './requestError';
import type { ServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 10_000;

interface CallOptions {
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Rejects with a `RequestError`. Uses the token that is set at the time of the call. */
  callRoute: <Route extends ApiRoute>(
    route: Route,
    request?: RouteRequest<Route> & CallOptions,
  ) => Promise<RouteResponse<Route>>;
  getToken: () => string | null;
  /** Requests in flight with the previous token reject as `cancelled`, so their data never reaches another user. */
  setToken: (token: string | null) => void;
  onTokenChange: (listener: () => void) => () => void;
  onUnauthorized: (listener: () => void) => () => void;
  onInsufficientBalance: (listener: () => void) => () => void;
  /** Reports after each request whether the API answered. */
  onReachability: (listener: (isReachable: boolean) => void) => () => void;
}

interface UntypedRequest extends CallOptions {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

/** Returns null on success. A response that is not the API's JSON comes from a proxy or a captive portal. */
function getResponseError(route: ApiRoute, { status, data }: AxiosResponse<unknown>): RequestError | null {
  const hasExpectedBody = route.response === undefined ? !data : typeof data === 'object';
  if (status < 300 && hasExpectedBody) return null;
  const body = errorResponseSchema.safeParse(data).data;
  if (!body) return new RequestError('network_error', `${route.path} returned ${status} without the API's JSON`);
  return new RequestError(isKnownErrorCode(body.code) ? body.code : 'unknown_error', body.message, status);
}

/** After a 304, the phone's HTTP cache returns the stored response, whose `Date` header can be out of date. */
function synchronizeClock(clock: ServerClock, { headers }: AxiosResponse<unknown>, sentAt: number): void {
  const headerTime = Date.parse(String(headers.date));
  const mayBeCached = headers.etag !== undefined && headerTime < clock.getTime();
  if (!mayBeCached) clock.synchronize(headerTime, sentAt);
}

export function createApiClient(apiUrl: string, clock: ServerClock): ApiClient {
  const http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });
  const tokenChanges = createEmitter();
  const unauthorized = createEmitter();
  const insufficientBalance = createEmitter();
  const reachability = createEmitter<boolean>();
  let currentToken: string | null = null;

  async function sendRequest(route: ApiRoute, request: UntypedRequest): Promise<AxiosResponse<unknown>> {
    const { params, query, body, signal } = request;
    const url = buildRoutePath(route, params);
    const headers = {
      Authorization: currentToken === null ? false : `Bearer ${currentToken}`,
      // Without a body, axios would declare a form, which the server rejects.
      'Content-Type': body === undefined ? false : 'application/json',
    };
    try {
      return await http.request<unknown>({ method: route.method, url, params: query, data: body, headers, signal });
    } catch (error) {
      if (axios.isCancel(error)) throw new RequestError('cancelled', `${route.path} was aborted`);
      reachability.emit(false);
      throw new RequestError('network_error', `${route.path} failed: ${String(error)}`);
    }
  }

  async function callRoute(route: ApiRoute, request: UntypedRequest = {}): Promise<unknown> {
    const requestToken = currentToken;
    const sentAt = Date.now();
    const response = await sendRequest(route, request);
    const error = getResponseError(route, response);
    const isReachable = error?.code !== 'network_error';

    if (isReachable) synchronizeClock(clock, response, sentAt);
    reachability.emit(isReachable);
    if (route.access !== 'public' && requestToken !== currentToken) {
      throw new RequestError('cancelled', `the token changed during ${route.path}`);
    }
    if (error?.code === 'unauthorized') unauthorized.emit();
    if (error?.code === 'insufficient_balance') insufficientBalance.emit();
    if (error) throw error;
    return route.response && response.data;
  }

  return {
    callRoute: callRoute as ApiClient['callRoute'],
    getToken: () => currentToken,
    setToken(token) {
      if (token === currentToken) return;
      currentToken = token;
      tokenChanges.emit();
    },
    onTokenChange: tokenChanges.subscribe,
    onUnauthorized: unauthorized.subscribe,
    onInsufficientBalance: insufficientBalance.subscribe,
    onReachability: reachability.subscribe,
  };
}

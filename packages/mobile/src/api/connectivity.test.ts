import { focusManager } from '@tanstack/react-query';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { listAssetsRoute, listHolidaysRoute } from '@phin/core';

import { createEmitter } from '../runtime/emitter';
import { stubRoute, stubRouteError } from '../testing/routeStubs';
import { createTestApi } from '../testing/testApi';
import { createConnectivity } from './connectivity';

beforeEach(() => {
  vi.useFakeTimers({ now: Date.parse('2026-03-02T03:00:20Z') });
  focusManager.setFocused(true);
});
afterEach(() => void vi.useRealTimers());

async function startConnectivity() {
  const { api, server, storage } = await createTestApi([
    stubRoute(listHolidaysRoute, { holidays: [] }),
    stubRouteError(listAssetsRoute, 'internal_error'),
  ]);
  const network = createEmitter<boolean>();
  const connectivity = createConnectivity(network, api, storage);
  onTestFinished(connectivity.start());
  const sendRequest = () => Promise.allSettled([api.callRoute(listAssetsRoute)]);
  return { connectivity, network, server, sendRequest };
}

describe('connectivity', () => {
  it('is offline when the phone has no connection', async () => {
    const { connectivity, network } = await startConnectivity();

    network.emit(false);

    expect(connectivity.isOnline()).toBe(false);
  });

  it('is offline after a request that got no response', async () => {
    const { connectivity, server, sendRequest } = await startConnectivity();
    server.isReachable = false;

    await sendRequest();

    expect(connectivity.isOnline()).toBe(false);
  });

  it('stays online after an error response', async () => {
    const { connectivity, sendRequest } = await startConnectivity();

    await sendRequest();

    expect(connectivity.isOnline()).toBe(true);
  });

  it('recovers within 15 seconds of the end of a long outage', async () => {
    const { connectivity, server, sendRequest } = await startConnectivity();
    server.isReachable = false;
    await sendRequest();
    await vi.advanceTimersByTimeAsync(600_000);

    server.isReachable = true;
    await vi.advanceTimersByTimeAsync(15_000);

    expect(connectivity.isOnline()).toBe(true);
  });

  it('recovers at once when the connection returns', async () => {
    const { connectivity, network } = await startConnectivity();
    network.emit(false);

    network.emit(true);
    await vi.advanceTimersByTimeAsync(0);

    expect(connectivity.isOnline()).toBe(true);
  });

  it('sends no probe in the background', async () => {
    const { network, server } = await startConnectivity();
    network.emit(false);

    focusManager.setFocused(false);
    await vi.advanceTimersByTimeAsync(60_000);

    expect(server.getRequests(listHolidaysRoute)).toEqual([]);
  });

  it('recovers on the return to the foreground', async () => {
    const { connectivity, network } = await startConnectivity();
    focusManager.setFocused(false);
    network.emit(false);
    await vi.advanceTimersByTimeAsync(60_000);

    focusManager.setFocused(true);
    await vi.advanceTimersByTimeAsync(0);

    expect(connectivity.isOnline()).toBe(true);
  });

  it('records the minute of the last response', async () => {
    const { connectivity, sendRequest } = await startConnectivity();

    await sendRequest();

    expect(connectivity.getLastResponseTime()).toBe(Date.parse('2026-03-02T03:00:00Z'));
  });
});

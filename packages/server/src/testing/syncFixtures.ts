import { randomUUID } from 'node:crypto';

import type { Drawing, putChartSettingsRoute, RouteRequest, Watchlist } from '@phin/core';

type ChartSettingsBody = RouteRequest<typeof putChartSettingsRoute>['body'];

/** An hour before the test clock's initial time. */
const UPDATED_AT = '2026-03-02T02:00:00.000Z';

export function createTestWatchlist(overrides: Partial<Watchlist> = {}): Watchlist {
  return { id: randomUUID(), name: 'Banks', order: 0, symbols: ['VCB'], updatedAt: UPDATED_AT, ...overrides };
}

export function createTestDrawing(overrides: Partial<Drawing> = {}): Drawing {
  const points = [
    { t: '2026-02-02T00:00:00.000Z', price: 60_000 },
    { t: '2026-02-27T00:00:00.000Z', price: 64_000 },
  ];
  return { id: randomUUID(), type: 'trend', points, color: '#529eff', updatedAt: UPDATED_AT, ...overrides };
}

export function createTestChartSettings(overrides: Partial<ChartSettingsBody> = {}): ChartSettingsBody {
  const fields = { mas: [10, 30], rsiPeriod: 9, layers: ['news'], compare: ['BTC-USD'] };
  return { timeframe: '1W', ...fields, updatedAt: UPDATED_AT, ...overrides };
}

import {
  chartSettingsSchema,
  drawingSchema,
  getChartSettingsRoute,
  getDisplaySymbol,
  listDrawingsRoute,
  listWatchlistsRoute,
  putChartSettingsRoute,
  putDrawingsRoute,
  putWatchlistsRoute,
  syncRecordSchema,
  watchlistSchema,
  type ChartSettings,
  type Drawing,
  type RouteResponse,
  type SyncRecord,
  type Watchlist,
} from '@phin/core';

import { defineCollection, type SyncedCollection } from './syncedCollection';

export const watchlistCollection = defineCollection<Watchlist>({
  path: 'watchlists',
  itemSchema: watchlistSchema,
  describeEdit: (t, { name }) => t('sync.subjects.watchlist', { name }),
  fetchRecords: async (api, signal) => (await api.callRoute(listWatchlistsRoute, { signal })).watchlists,
  putRecords: async (api, watchlists) => (await api.callRoute(putWatchlistsRoute, { body: { watchlists } })).watchlists,
});

export function createDrawingCollection(symbol: string): SyncedCollection<Drawing> {
  const params = { symbol };
  return defineCollection<Drawing>({
    path: `drawings/${symbol}`,
    itemSchema: drawingSchema,
    describeEdit: (t) => t('sync.subjects.drawings', { symbol: getDisplaySymbol(symbol) }),
    fetchRecords: async (api, signal) => (await api.callRoute(listDrawingsRoute, { params, signal })).drawings,
    putRecords: async (api, drawings) =>
      (await api.callRoute(putDrawingsRoute, { params, body: { drawings } })).drawings,
  });
}

export interface ChartSettingsRecord extends SyncRecord {
  settings: ChartSettings;
}

function convertToSettingsRecords(response: RouteResponse<typeof getChartSettingsRoute>): ChartSettingsRecord[] {
  const { userId, symbol, updatedAt, ...settings } = response;
  return updatedAt === null ? [] : [{ id: symbol, updatedAt, settings }];
}

/** Holds one record, whose id is `symbol`, or none while the symbol follows the chart defaults. */
export function createChartSettingsCollection(symbol: string): SyncedCollection<ChartSettingsRecord> {
  const params = { symbol };
  return defineCollection<ChartSettingsRecord>({
    path: `chart-settings/${symbol}`,
    itemSchema: syncRecordSchema.extend({ settings: chartSettingsSchema }),
    describeEdit: (t) => t('sync.subjects.chartSettings', { symbol: getDisplaySymbol(symbol) }),
    fetchRecords: async (api, signal) =>
      convertToSettingsRecords(await api.callRoute(getChartSettingsRoute, { params, signal })),
    async putRecords(api, [record]) {
      if (!record) throw new Error('records must not be empty');
      const body = { ...record.settings, updatedAt: record.updatedAt };
      return convertToSettingsRecords(await api.callRoute(putChartSettingsRoute, { params, body }));
    },
  });
}

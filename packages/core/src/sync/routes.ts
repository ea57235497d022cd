import { z } from 'zod';

import { defineRoute, idSchema, timestampSchema } from '../api';
import { symbolSchema } from '../market';
import { chartSettingsSchema } from './chartSettings';
import { drawingSchema } from './drawing';
import { watchlistSchema } from './watchlist';

const symbolParamsSchema = z.object({ symbol: symbolSchema });

const watchlistsResponseSchema = z.object({ watchlists: z.array(watchlistSchema.extend({ userId: idSchema })) });

export const listWatchlistsRoute = defineRoute({
  method: 'GET',
  path: '/watchlists',
  summary: 'List the watchlists in display order',
  access: 'user',
  response: watchlistsResponseSchema,
});

export const putWatchlistsRoute = defineRoute({
  method: 'PUT',
  path: '/watchlists',
  summary: 'Merge watchlists by id. Returns every list, and the tombstone of each deleted list in the request',
  access: 'user',
  body: z.object({ watchlists: z.array(watchlistSchema) }),
  response: watchlistsResponseSchema,
});

const chartSettingsResponseSchema = chartSettingsSchema.extend({
  userId: idSchema,
  symbol: symbolSchema,
  updatedAt: timestampSchema.nullable(),
});

export const getChartSettingsRoute = defineRoute({
  method: 'GET',
  path: '/chart-settings/:symbol',
  summary: "Get a symbol's chart settings, or the chart defaults with a null updatedAt",
  access: 'user',
  params: symbolParamsSchema,
  response: chartSettingsResponseSchema,
});

export const putChartSettingsRoute = defineRoute({
  method: 'PUT',
  path: '/chart-settings/:symbol',
  summary: "Replace a symbol's chart settings unless newer ones are stored",
  access: 'user',
  params: symbolParamsSchema,
  body: chartSettingsSchema.extend({ updatedAt: timestampSchema }),
  response: chartSettingsResponseSchema,
});

const drawingsResponseSchema = z.object({
  drawings: z.array(drawingSchema.safeExtend({ userId: idSchema, symbol: symbolSchema })),
});

export const listDrawingsRoute = defineRoute({
  method: 'GET',
  path: '/drawings/:symbol',
  summary: "List a symbol's drawings, oldest first",
  access: 'user',
  params: symbolParamsSchema,
  response: drawingsResponseSchema,
});

export const putDrawingsRoute = defineRoute({
  method: 'PUT',
  path: '/drawings/:symbol',
  summary: 'Merge drawings by id. Returns every drawing, and the tombstone of each deleted drawing in the request',
  access: 'user',
  params: symbolParamsSchema,
  body: z.object({ drawings: z.array(drawingSchema) }),
  response: drawingsResponseSchema,
});

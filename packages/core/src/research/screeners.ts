import { z } from 'zod';

import { defineRoute } from '../api';

export const SCREENERS = ['ceiling', 'floor', 'volumeSpike', 'yearHigh', 'rsiOversold', 'rsiOverbought'] as const;
export type Screener = (typeof SCREENERS)[number];

export const listScreenersRoute = defineRoute({
  method: 'GET',
  path: '/screeners',
  summary: 'List the stocks that match each screener in the latest session',
  access: 'public',
  response: z.object({ screeners: z.record(z.enum(SCREENERS), z.array(z.string())) }),
});

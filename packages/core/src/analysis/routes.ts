import { z } from 'zod';

import { createPageSchema, defineRoute, idSchema, pageQuerySchema } from '../api';
import { runRequestSchema, runSchema, runSummarySchema } from './run';

export const createRunRoute = defineRoute({
  method: 'POST',
  path: '/runs',
  summary: 'Charge Coffee and start a Quick Scan or an AI Council',
  access: 'user',
  body: runRequestSchema,
  response: runSchema,
  successStatus: 202,
});

export const listRunsRoute = defineRoute({
  method: 'GET',
  path: '/runs',
  summary: "List the user's runs, newest first",
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(runSummarySchema),
});

export const getRunRoute = defineRoute({
  method: 'GET',
  path: '/runs/:id',
  summary: 'Get a run with its result so far',
  access: 'user',
  params: z.object({ id: idSchema }),
  response: runSchema,
});

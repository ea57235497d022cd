import { z } from 'zod';

import { defineRoute, idSchema } from '../api';
import { symbolSchema } from '../market';
import { ALERT_OPERATORS, priceAlertSchema } from './priceAlert';

const alertParamsSchema = z.object({ id: idSchema });

export const newAlertSchema = z.object({ symbol: symbolSchema, op: z.enum(ALERT_OPERATORS), price: z.number() });
export type NewAlert = z.infer<typeof newAlertSchema>;

export const listAlertsRoute = defineRoute({
  method: 'GET',
  path: '/alerts',
  summary: 'List the active alerts, then the most recently fired',
  access: 'user',
  response: z.object({ alerts: z.array(priceAlertSchema) }),
});

export const createAlertRoute = defineRoute({
  method: 'POST',
  path: '/alerts',
  summary: 'Create a price alert, or return the identical active one',
  access: 'user',
  body: newAlertSchema,
  response: priceAlertSchema,
});

export const deleteAlertRoute = defineRoute({
  method: 'DELETE',
  path: '/alerts/:id',
  summary: 'Delete an alert',
  access: 'user',
  params: alertParamsSchema,
});

export const acknowledgeAlertRoute = defineRoute({
  method: 'POST',
  path: '/alerts/:id/acknowledge',
  summary: 'Record that the app has notified the user of a fired alert',
  access: 'user',
  params: alertParamsSchema,
});

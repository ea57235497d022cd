import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../api';
import { chartDefaultsSchema } from '../sync';
import { LOCALES } from '../text';

export const MIN_ALIAS_LENGTH = 2;
export const MAX_ALIAS_LENGTH = 30;

export const aliasSchema = createTextSchema(MIN_ALIAS_LENGTH, MAX_ALIAS_LENGTH);

/** The fields of an account that its user can change. */
export const accountPreferencesSchema = z.object({
  alias: aliasSchema,
  locale: z.enum(LOCALES),
  chartDefaults: chartDefaultsSchema,
  isAlertEmailEnabled: z.boolean(),
});
export type AccountPreferences = z.infer<typeof accountPreferencesSchema>;

export const userSchema = accountPreferencesSchema.extend({
  id: idSchema,
  email: z.string(),
  isModerator: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

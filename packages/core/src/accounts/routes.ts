import { z } from 'zod';

import { defineRoute } from '../api';
import { LOCALES } from '../text';
import { emailSchema, signInCodeSchema } from './signIn';
import { accountPreferencesSchema, userSchema } from './user';

export const requestCodeRoute = defineRoute({
  method: 'POST',
  path: '/auth/code',
  summary: "Email a one-time code, in the given locale or else in the account's",
  access: 'public',
  body: z.object({ email: emailSchema, locale: z.enum(LOCALES).optional() }),
});

export const verifyCodeRoute = defineRoute({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Exchange a one-time code for a token. An unknown email gets a new account',
  access: 'public',
  body: z.object({ email: emailSchema, code: signInCodeSchema, locale: z.enum(LOCALES).optional() }),
  response: z.object({ token: z.string(), user: userSchema }),
});

export const revokeSessionRoute = defineRoute({
  method: 'DELETE',
  path: '/auth/session',
  summary: 'Sign out by revoking the bearer token',
  access: 'user',
});

export const getAccountRoute = defineRoute({
  method: 'GET',
  path: '/account',
  summary: 'Get the signed-in user',
  access: 'user',
  response: userSchema,
});

export const updateAccountRoute = defineRoute({
  method: 'PATCH',
  path: '/account',
  summary: 'Change the given preferences',
  access: 'user',
  body: accountPreferencesSchema.partial(),
  response: userSchema,
});

export const deleteAccountRoute = defineRoute({
  method: 'DELETE',
  path: '/account',
  summary: 'Delete the account and its personal data',
  access: 'user',
});

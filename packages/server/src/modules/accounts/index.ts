import { normalizeIP } from '@fastify/rate-limit';
import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';

import {
  deleteAccountRoute,
  getAccountRoute,
  requestCodeRoute,
  revokeSessionRoute,
  updateAccountRoute,
  verifyCodeRoute,
} from '@phin/core';

import { registerPeriodicTask } from '../../background/registerPeriodicTask';
import type { ServerContext } from '../../context';
import { getBearerToken, registerRoute } from '../../http/registerRoute';
import { deleteExpiredCodeRequests } from './codeRateLimits';
import { deleteAccount } from './deleteAccount';
import { deleteExpiredSessions, deleteSession } from './sessions';
import { sendSignInCode, verifySignInCode } from './signInCodes';
import { getUser, updateUser } from './users';

export function registerAccountModule(app: FastifyInstance, context: ServerContext): void {
  const { clock, database } = context;

  registerRoute(app, requestCodeRoute, async ({ body, request }) => {
    // normalizeIP() reduces an IPv6 address to its /64, which one subscriber controls.
    await sendSignInCode(context, { ...body, ipAddress: normalizeIP(request.ip) });
  });
  registerRoute(app, verifyCodeRoute, ({ body }) => verifySignInCode(context, body));
  registerRoute(app, revokeSessionRoute, async ({ request }) => {
    const token = getBearerToken(request);
    if (token !== undefined) await deleteSession(database, token);
  });

  registerRoute(app, getAccountRoute, ({ user }) => getUser(database, user.id));
  registerRoute(app, updateAccountRoute, ({ user, body }) => updateUser(database, user.id, body));
  registerRoute(app, deleteAccountRoute, async ({ user }) => {
    await deleteAccount(context, user.id);
  });

  registerPeriodicTask(app, {
    name: 'delete-expired-credentials',
    intervalMs: 10 * millisecondsInMinute,
    async run() {
      await deleteExpiredCodeRequests(database, clock.getTime());
      await deleteExpiredSessions(database, clock.getTime());
    },
  });
}

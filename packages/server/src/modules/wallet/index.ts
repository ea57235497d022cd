import type { FastifyInstance } from 'fastify';

import { getWalletRoute, listLedgerEntriesRoute, redeemReceiptRoute } from '@phin/core';

import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { listLedgerEntries } from './listLedgerEntries';
import { redeemReceipt } from './purchases';
import { getWallet } from './wallet';

export function registerWalletModule(app: FastifyInstance, context: ServerContext): void {
  const { database, clock } = context;

  registerRoute(app, getWalletRoute, ({ user }) => getWallet(database, user.id, clock.getTime()));

  registerRoute(app, listLedgerEntriesRoute, ({ user, query }) => listLedgerEntries(database, user.id, query.cursor));

  registerRoute(app, redeemReceiptRoute, async ({ user, body }) => {
    await redeemReceipt(context, user.id, body);
    return getWallet(database, user.id, clock.getTime());
  });
}

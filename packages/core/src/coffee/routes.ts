import { createPageSchema, defineRoute, pageQuerySchema } from '../api';
import { storePurchaseSchema } from './billing';
import { ledgerEntrySchema, walletSchema } from './wallet';

export const getWalletRoute = defineRoute({
  method: 'GET',
  path: '/wallet',
  summary: "Get the balance, the VIP entitlement and this user's run costs",
  access: 'user',
  response: walletSchema,
});

export const listLedgerEntriesRoute = defineRoute({
  method: 'GET',
  path: '/wallet/ledger',
  summary: 'List the changes of the balance, newest first',
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(ledgerEntrySchema),
});

export const redeemReceiptRoute = defineRoute({
  method: 'POST',
  path: '/purchases',
  summary: 'Verify a store receipt and credit it, once per transaction',
  access: 'user',
  body: storePurchaseSchema.pick({ productId: true, receipt: true }),
  response: walletSchema,
});

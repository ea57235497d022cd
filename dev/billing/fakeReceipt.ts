import { z } from 'zod';

import { COFFEE_PACK_IDS, type ProductId, type StorePurchase } from '@phin/core';

const RECEIPT_PREFIX = 'fake';
const VIP_TERM_MS = 30 * 24 * 60 * 60 * 1000;

const prefixSchema = z.literal(RECEIPT_PREFIX);
const transactionIdSchema = z.string().regex(/^[\w-]{1,100}$/);
const receiptFieldsSchema = z.union([
  z
    .tuple([prefixSchema, z.enum(COFFEE_PACK_IDS), transactionIdSchema])
    .transform(([, productId, transactionId]) => ({ productId, transactionId })),
  z
    .tuple([prefixSchema, z.literal('vip'), transactionIdSchema, z.string().regex(/^\d{1,13}$/)])
    .transform(([, productId, transactionId, time]) => ({ productId, transactionId, expiresAt: Number(time) })),
]);

/** The receipt is `fake:PRODUCT:TRANSACTION`, followed for VIP by the end of its term in epoch milliseconds. */
export function createFakePurchase(productId: ProductId, transactionId: string, time: number): StorePurchase {
  const termFields = productId === 'vip' ? [Math.round(time) + VIP_TERM_MS] : [];
  return { productId, transactionId, receipt: [RECEIPT_PREFIX, productId, transactionId, ...termFields].join(':') };
}

export function parseFakeReceipt(receipt: string): z.infer<typeof receiptFieldsSchema> | null {
  return receiptFieldsSchema.safeParse(receipt.split(':')).data ?? null;
}

import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../api';

export const MIN_REPORT_TITLE_LENGTH = 5;
export const MAX_REPORT_TITLE_LENGTH = 80;
export const MIN_REPORT_PRICE = 10;
export const MAX_REPORT_PRICE = 500;

export const reportTitleSchema = createTextSchema(MIN_REPORT_TITLE_LENGTH, MAX_REPORT_TITLE_LENGTH);
export const reportPriceSchema = z.int().min(MIN_REPORT_PRICE).max(MAX_REPORT_PRICE);

export const REPORT_FILTERS = ['all', 'unlocked', 'authored'] as const;
export type ReportFilter = (typeof REPORT_FILTERS)[number];

/** A report in a list. It has no `body`, so a list cannot leak one. */
export const reportSummarySchema = z.object({
  id: idSchema,
  authorId: idSchema,
  /** Null after the author deleted their account. */
  authorAlias: z.string().nullable(),
  runId: idSchema,
  symbol: z.string(),
  title: z.string(),
  preview: z.string(),
  price: z.int(),
  unlockCount: z.int(),
  /** Set by a moderator. */
  hidden: z.boolean(),
  /** Set by the author. */
  withdrawn: z.boolean(),
  createdAt: timestampSchema,
  /** Whether the requesting user wrote it. */
  isAuthor: z.boolean(),
  /** Whether the requesting user bought it. */
  isUnlocked: z.boolean(),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const reportSchema = reportSummarySchema.extend({
  /** Only for the author, buyers and moderators. */
  body: z.string().optional(),
  /** Only for moderators. */
  flagCount: z.int().optional(),
  isFlagged: z.boolean(),
  isAuthorBlocked: z.boolean(),
});
export type Report = z.infer<typeof reportSchema>;

/** The exact text that publishing a run would store. */
export const reportDraftSchema = z.object({
  symbol: z.string(),
  body: z.string(),
  preview: z.string(),
  /** Set when the run is already published. */
  reportId: idSchema.nullable(),
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;

export const blockedAuthorSchema = z.object({ id: idSchema, alias: z.string().nullable() });
export type BlockedAuthor = z.infer<typeof blockedAuthorSchema>;

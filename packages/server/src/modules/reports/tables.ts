import type { Generated } from 'kysely';

export interface ReportTables {
  reports: {
    id: Generated<string>;
    authorId: string;
    runId: string;
    symbol: string;
    title: string;
    body: string;
    preview: string;
    price: number;
    unlockCount: Generated<number>;
    hidden: Generated<boolean>;
    withdrawn: Generated<boolean>;
    createdAt: Date;
  };
  /** `id` is the `refId` of the buyer's and the author's ledger entries. */
  reportUnlocks: { id: Generated<string>; userId: string; reportId: string; createdAt: Date };
  reportFlags: { reportId: string; userId: string; createdAt: Date };
  authorBlocks: { userId: string; authorId: string; createdAt: Date };
}

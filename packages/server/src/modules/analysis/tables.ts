import type { Generated } from 'kysely';

import type { CouncilResult, Locale, QuickScanResult, RunFailureReason, RunKind, RunStatus } from '@phin/core';

import type { RunSnapshot } from './snapshot/snapshot';

export interface AnalysisTables {
  runs: {
    id: string;
    userId: string;
    symbol: string;
    kind: RunKind;
    question: string | null;
    locale: Locale;
    status: Generated<RunStatus>;
    failureReason: RunFailureReason | null;
    cost: number;
    snapshot: RunSnapshot;
    /** Has the type that belongs to `kind`. */
    result: QuickScanResult | CouncilResult | null;
    createdAt: Date;
    /** A run that is still pending at this time fails and is refunded. */
    deadlineAt: Date;
  };
}

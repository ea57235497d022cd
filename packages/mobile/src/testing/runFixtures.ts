import {
  COUNCIL_ROLES,
  DISCLAIMER,
  type CouncilResult,
  type CouncilRun,
  type QuickScanResult,
  type QuickScanRun,
  type RoleCard,
} from '@phin/core';

import { TEST_USER } from './testUser';

const BASE_RUN = {
  id: '00000000-0000-4000-8000-0000000000a1',
  userId: TEST_USER.id,
  symbol: 'HPG',
  question: null,
  locale: 'en',
  status: 'done',
  failureReason: null,
  createdAt: '2026-03-02T02:45:00.000Z',
} as const;

const BASE_RESULT = {
  asset: { kind: 'stock', currency: 'VND' },
  date: '2026-03-02',
  disclaimer: DISCLAIMER.en,
} as const;

export const TEST_SCAN_RESULT: QuickScanResult = {
  ...BASE_RESULT,
  trend: 'up',
  close: 26_400,
  rsi: 58.3,
  movingAverages: [
    { period: 20, value: 26_000 },
    { period: 50, value: 24_000 },
    { period: 200, value: 33_000 },
  ],
  support: 24_900,
  resistance: 27_000,
  closes: [27_000, 24_900, 26_400],
  summary: 'The trend is up. Momentum is firm. Support is near.',
};

export const TEST_SCAN: QuickScanRun = { ...BASE_RUN, kind: 'quick_scan', cost: 1, result: TEST_SCAN_RESULT };

export function createTestCard(fields: Partial<RoleCard> & Pick<RoleCard, 'role'>): RoleCard {
  return {
    stance: 'neutral',
    argument: `The ${fields.role} view.`,
    respondsTo: null,
    figures: [],
    headlines: [],
    ...fields,
  };
}

export const TEST_COUNCIL_RESULT: CouncilResult = {
  ...BASE_RESULT,
  cards: COUNCIL_ROLES.map((role) => createTestCard({ role })),
  riskFrame: { level: 'medium', keyRisks: ['Foreign investors are selling.'] },
};

export const TEST_COUNCIL: CouncilRun = {
  ...BASE_RUN,
  id: '00000000-0000-4000-8000-0000000000a2',
  kind: 'council',
  question: 'Can the trend last?',
  cost: 5,
  result: TEST_COUNCIL_RESULT,
  reportId: null,
};

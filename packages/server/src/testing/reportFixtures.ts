import { randomUUID } from 'node:crypto';
import { sql, type Insertable } from 'kysely';

import { DISCLAIMER, publishReportRoute, type CouncilResult, type Report, type RoleCard } from '@phin/core';

import type { AnalysisTables } from '../modules/analysis/tables';
import type { TestServer } from './testServer';
import type { TestUser } from './testUser';

/** Occurs in the body of a test report, and not in its preview. */
export const LOCKED_SENTENCE = 'Margins leave room for more growth.';

export function createTestRoleCard(card: Partial<RoleCard> & Pick<RoleCard, 'role' | 'argument'>): RoleCard {
  return { stance: 'neutral', respondsTo: null, figures: [], headlines: [], ...card };
}

export const TEST_COUNCIL_RESULT = {
  asset: { kind: 'stock', currency: 'VND' },
  date: '2026-02-27',
  cards: [
    createTestRoleCard({ role: 'technical', argument: 'The price holds above MA20.' }),
    createTestRoleCard({ role: 'fundamental', argument: 'Earnings are steady.' }),
    createTestRoleCard({ role: 'bull', argument: LOCKED_SENTENCE }),
    createTestRoleCard({ role: 'moderator', argument: 'The roles disagree.' }),
  ],
  riskFrame: { level: 'medium', keyRisks: ['Foreign selling'] },
  disclaimer: DISCLAIMER.en,
} satisfies CouncilResult;

/** Inserts a finished Council without a model or a charge, and returns its id. */
export async function insertTestCouncil(
  { context, clock }: TestServer,
  user: TestUser,
  overrides: Partial<Insertable<AnalysisTables['runs']>> = {},
): Promise<string> {
  const id = randomUUID();
  const time = new Date(clock.getTime());
  await context.database
    .insertInto('runs')
    .values({
      id,
      userId: user.id,
      symbol: 'FPT',
      kind: 'council',
      question: 'Should I hold my 5,000 shares until Tết?',
      locale: 'en',
      status: 'done',
      cost: 0,
      snapshot: sql`'{}'`,
      result: TEST_COUNCIL_RESULT,
      createdAt: time,
      deadlineAt: time,
      ...overrides,
    })
    .execute();
  return id;
}

export async function publishTestReport(server: TestServer, author: TestUser, price = 10): Promise<Report> {
  const runId = await insertTestCouncil(server, author);
  return author.callRoute(publishReportRoute, { body: { runId, title: 'FPT after earnings', price } });
}

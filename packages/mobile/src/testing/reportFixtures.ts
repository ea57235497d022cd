import type { Report } from '@phin/core';

export const TEST_REPORT_PREVIEW = '## Technical\nThe price holds above MA20.\n\n## Fundamental\nEarnings are steady.';
export const TEST_REPORT_BODY = `${TEST_REPORT_PREVIEW}\n\n## High risk\n- Foreign selling`;

/** Another user's locked report. */
export function createTestReport(fields: Partial<Report> = {}): Report {
  return {
    id: 'report-1',
    authorId: 'author-1',
    authorAlias: 'Moka 1234',
    runId: 'run-1',
    symbol: 'FPT',
    title: 'FPT after earnings',
    preview: TEST_REPORT_PREVIEW,
    price: 10,
    unlockCount: 0,
    hidden: false,
    withdrawn: false,
    createdAt: '2026-03-01T03:00:00.000Z',
    isAuthor: false,
    isUnlocked: false,
    isFlagged: false,
    isAuthorBlocked: false,
    ...fields,
  };
}

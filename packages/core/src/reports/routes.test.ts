import { describe, expect, it } from 'vitest';

import { publishReportRoute } from './routes';

const BODY = { runId: '7b0e9f0c-1c1e-4d55-9c59-0f6f6f1a2b3c', title: 'FPT quý 1', price: 10 };

describe('publishReportRoute', () => {
  it.each([
    [{ price: 9 }, false],
    [{ price: 10 }, true],
    [{ price: 10.5 }, false],
    [{ price: 500 }, true],
    [{ price: 501 }, false],
    [{ title: '  FPT!  ' }, false],
    [{ title: 'ế'.normalize('NFD').repeat(80) }, true],
    [{ title: 'a'.repeat(81) }, false],
  ])('validates %j as %s', (fields, expectedSuccess) => {
    expect(publishReportRoute.body.safeParse({ ...BODY, ...fields }).success).toBe(expectedSuccess);
  });
});

import { describe, expect, it } from 'vitest';

import { createSourceQuote } from '../../testing/marketFixtures';
import { buildQuote } from './buildQuote';

describe('the computed limits of a HOSE stock with a previous close of 10,000', () => {
  it.each([
    { last: 10_700, ceilingPrice: 10_700, floorPrice: 9_300 },
    { last: 0, ceilingPrice: 10_700, floorPrice: 9_300 },
    { last: 10_900, ceilingPrice: null, floorPrice: null },
    { last: 9_100, ceilingPrice: null, floorPrice: null },
  ])('are $ceilingPrice and $floorPrice at a last price of $last', ({ last, ...expected }) => {
    const source = createSourceQuote({ symbol: 'AAA', last, previousClose: 10_000, asOf: 0 });

    expect(buildQuote({ kind: 'stock', exchange: 'HOSE' }, source)).toMatchObject(expected);
  });

  it.each([{ high: 11_000 }, { low: 9_000 }])('are null after a trade at %j', (range) => {
    const source = createSourceQuote({ symbol: 'AAA', last: 10_700, previousClose: 10_000, asOf: 0, ...range });

    expect(buildQuote({ kind: 'stock', exchange: 'HOSE' }, source)).toMatchObject({
      ceilingPrice: null,
      floorPrice: null,
    });
  });
});

import { writeFile } from 'node:fs/promises';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import * as imports from '.';
import { CANDLE_HEADER, connectImportDatabase, writeTestFile } from '../../testing/importFixtures';

const fragmentArbitrary = fc.oneof(
  fc.constantFrom('"', ',', ';', '\t', '\n', '\r', '\0', '\\', '.', '-', '%', 'e', 'K', '', '\uFEFF', '\\N', 'null'),
  fc.constantFrom('1e308', '1e-320', '9'.repeat(40), '0000-00-00', '9999-12-31', '__proto__', 'ệ'.repeat(5_000)),
  fc.string({ unit: 'binary', maxLength: 4 }),
);

/** Replaces some cells and separators of `content` with fragments, or appends the fragments to them. */
function createMutationArbitrary(content: string) {
  const tokens = content.split(/([,\n])/);
  const mutation = fc.tuple(fc.nat(tokens.length - 1), fragmentArbitrary, fc.boolean());
  return fc
    .array(mutation, { minLength: 1, maxLength: 2 })
    .map((mutations) =>
      mutations
        .reduce(
          (result, [index, text, isAppended]) => result.with(index, isAppended ? result[index]! + text : text),
          tokens,
        )
        .join(''),
    );
}

describe.each([
  ['importAssets', 'symbol,kind,exchange,name,shares_outstanding', 'SEN,stock,HOSE,Hồ Sen,1000'],
  ['importCandles', CANDLE_HEADER, 'FPT,2026-03-24T09:15+07:00,26550,27100,26300,26900,100'],
  ['importForeignFlow', 'symbol,date,buy_volume,sell_volume,buy_value,sell_value', 'FPT,24/03/2026,1,2,3,4'],
  ['importFundHoldings', 'fund,fund_name,month,symbol,weight_pct,value', 'SENF,Quỹ Hồ Sen,2026-03,FPT,2.75,900'],
  ['importFundamentals', 'symbol,period_end,eps_ttm,bvps,roe', 'FPT,2026-09-30,1475.5,14673,0.22'],
  ['importReferencePrices', 'date,symbol,reference,ceiling,floor', '20260324,FPT,12000,13800,10200'],
  ['importHolidays', 'date', '2028-01-26'],
] as const)('%s', (functionName, header, row) => {
  it('imports a damaged file or refuses it with an ImportError', async () => {
    const connection = await connectImportDatabase();
    const filePath = await writeTestFile('');
    const contentArbitrary = fc.oneof(
      { weight: 9, arbitrary: createMutationArbitrary([header, row, row, row, row].join('\n')) },
      { weight: 1, arbitrary: fc.uint8Array({ maxLength: 200 }) },
    );

    const property = fc.asyncProperty(contentArbitrary, async (content) => {
      await writeFile(filePath, content);
      const outcome = await imports[functionName](connection, filePath).then(() => 'imported', String);
      expect(outcome).toMatch(/^(imported|ImportError: )/);
    });

    await fc.assert(property, { seed: 1, numRuns: 80 });
  });
});

import { describe, expect, it } from 'vitest';

import {
  CANDLE_HEADER,
  connectImportDatabase,
  describeStoredCandles,
  writeCsvFile,
} from '../../../testing/importFixtures';
import { importCandles, type CandleImportOptions } from './importCandles';

const FPT_CANDLE = 'FPT 1D 2026-03-24T00:00Z 26550/27100/26300/26900/1250000';

async function importLines(lines: readonly string[], options?: CandleImportOptions) {
  const connection = await connectImportDatabase();
  await importCandles(connection, await writeCsvFile(...lines), options);
  return describeStoredCandles(connection);
}

describe('price files as people download them', () => {
  it.each([
    [
      'CafeF',
      '\uFEFF<Ticker>,<DTYYYYMMDD>,<Open>,<High>,<Low>,<Close>,<Volume>',
      'FPT,20260324,26.55,27.1,26.3,26.9,1250000',
    ],
    [
      'Investing.com in Vietnamese',
      '"Ngày","Lần cuối","Mở","Cao","Thấp","KL","% Thay đổi"',
      '"24/03/2026","26,900.0","26,550.0","27,100.0","26,300.0","1.25M","0.13%"',
    ],
    ['vnstock in thousands', 'time,open,high,low,close,volume,symbol', '2026-03-24,26.55,27.1,26.3,26.9,1250000,FPT'],
    [
      'vnstock in đồng',
      ',time,open,high,low,close,volume',
      '0,2026-03-24 07:00:00,26550.0,27100.0,26300.0,26900.0,1250000',
    ],
    [
      'Yahoo',
      'Date,Open,High,Low,Close,Adj Close,Volume',
      '2026-03-24,26549.62,27100.24,26300.37,26899.99,25000.4,1250000',
    ],
    [
      'an American spreadsheet',
      'Date,Open,High,Low,Close,Volume',
      '3/24/2026,"26,550","27,100","26,300","26,900",1.25E+06',
    ],
    [
      'a Vietnamese spreadsheet',
      'Mã CK;Ngày;Mở cửa;Cao nhất;Thấp nhất;Đóng cửa;Khối lượng',
      'fpt;24/03/2026;26.550;27.100;26.300;26.900;1.250.000',
    ],
    ['a spreadsheet with decimal commas', 'date;open;high;low;close;volume', '46105;26,55;27,1;26,3;26,9;1250000'],
  ])('reads %s', async (_source, header, row) => {
    expect(await importLines([header, row], { symbol: 'FPT' })).toEqual([FPT_CANDLE]);
  });

  it("reads TradingView's stamps at the opening time as daily candles", async () => {
    const lines = [
      'time,open,high,low,close,MA,Volume',
      '1774317600,100,102,99,101.55,,40',
      '1774404000,101,103,100,102,,NaN',
    ];

    expect(await importLines(lines, { symbol: 'vnindex' })).toEqual([
      'VNINDEX 1D 2026-03-24T00:00Z 100/102/99/101.55/40',
      'VNINDEX 1D 2026-03-25T00:00Z 101/103/100/102/0',
    ]);
  });

  it.each(['HOSE:FPT', 'FPT.VN', ' fpt '])('resolves the symbol "%s"', async (symbol) => {
    expect(await importLines([CANDLE_HEADER, `${symbol},2026-03-24,26550,27100,26300,26900,1250000`])).toEqual([
      FPT_CANDLE,
    ]);
  });
});

describe('prices', () => {
  it('multiplies stocks in thousands, and not the indices beside them', async () => {
    const rows = ['FPT,20260324,0.9,0.9,0.9,0.9,5', 'HNX-INDEX,20260324,244.15,249.81,244.14,245.72,5'];

    expect(await importLines([CANDLE_HEADER, ...rows])).toEqual([
      'FPT 1D 2026-03-24T00:00Z 900/900/900/900/5',
      'HNXINDEX 1D 2026-03-24T00:00Z 244.15/249.81/244.14/245.72/5',
    ]);
  });

  it('keeps a stock under 1,000 đồng with --price-unit vnd', async () => {
    expect(await importLines([CANDLE_HEADER, 'FPT,2026-03-24,800,900,800,900,5'], { priceUnit: 'vnd' })).toEqual([
      'FPT 1D 2026-03-24T00:00Z 800/900/800/900/5',
    ]);
  });

  it.each([
    [
      'tiny prices',
      'PEPE-USD,2026-03-24,1.5e-06,4e-06,1.2e-06,3e-06,108184587925547',
      '0.0000015/0.000004/0.0000012/0.000003/108184587925547',
    ],
    ['three decimals', 'WTI-USD,2026-03-24,3.125,3.375,3.115,3.255,5', '3.125/3.375/3.115/3.255/5'],
    ["a commodity's negative close", 'WTI-USD,2026-03-24,17,18,-40,-37.63,5', '17/18/-40/-37.63/5'],
    ['an open and close outside the range', 'FPT,2026-03-24,28000,27000,26000,25000,5', '28000/28000/25000/25000/5'],
  ])('stores %s', async (_case, row, expectedValues) => {
    const [candle] = await importLines([CANDLE_HEADER, row]);

    expect(candle?.split(' ').at(-1)).toBe(expectedValues);
  });
});

describe('times', () => {
  it.each(['2026-03-24T09:15:00+07:00', '2026-03-24T02:15:00Z', '2026-03-24 09:15', '3/24/2026 9:15:59 AM'])(
    'stores a stock at %s as the minute 02:15 UTC',
    async (time) => {
      expect(await importLines([CANDLE_HEADER, `FPT,${time},9000,9000,9000,9000,5`])).toEqual([
        'FPT 1m 2026-03-24T02:15Z 9000/9000/9000/9000/5',
      ]);
    },
  );

  it('joins separate date and time columns', async () => {
    const lines = ['<Ticker>,<DTYYYYMMDD>,<Time>,<Open>,<High>,<Low>,<Close>', 'FPT,20260324,91500,9,9,9,9'];

    expect(await importLines(lines)).toEqual(['FPT 1m 2026-03-24T02:15Z 9000/9000/9000/9000/0']);
  });

  it("takes the written date of a coin's candle at midnight in any zone", async () => {
    expect(await importLines([CANDLE_HEADER, 'PEPE-USD,2026-03-24 00:00:00+07:00,2,2,2,2,5'])).toEqual([
      'PEPE-USD 1D 2026-03-24T00:00Z 2/2/2/2/5',
    ]);
  });

  it('applies a date order that only the last of many rows proves', async () => {
    const rows = [...Array<string>(10_000).fill('VNINDEX,3/2/2026,1,1,1,1,5'), 'VNINDEX,3/24/2026,2,2,2,2,5'];

    expect(await importLines([CANDLE_HEADER, ...rows])).toEqual([
      'VNINDEX 1D 2026-03-02T00:00Z 1/1/1/1/5',
      'VNINDEX 1D 2026-03-24T00:00Z 2/2/2/2/5',
    ]);
  });

  it('applies --date-order', async () => {
    expect(await importLines([CANDLE_HEADER, 'VNINDEX,3/2/2026,1,1,1,1,5'], { dateOrder: 'mdy' })).toEqual([
      'VNINDEX 1D 2026-03-02T00:00Z 1/1/1/1/5',
    ]);
  });
});

describe('refusals', () => {
  it.each([
    ['FPT,2096-03-24,9000,9000,9000,9000,5', '"2096-03-24" is more than a year in the future.'],
    ['FPT,2026-02-30,9000,9000,9000,9000,5', 'Line 2, column "date": "2026-02-30" is not a date.'],
    ['FPT,2026-03-24,,9000,9000,9000,5', 'Line 2, column "open": the empty value is not a number.'],
    ['FPT,2026-03-24,9000,9000,-9000,9000,5', 'Line 2, column "low": "-9000" is negative.'],
    ['PEPE-USD,2026-03-24,1,1,1,-1,5', 'Line 2, column "close": "-1" is not a valid crypto price.'],
    ['FPT,2026-03-24,9000,9000,9000,9000,-5', 'Line 2, column "volume": "-5" is negative.'],
    ['FPT,2026-03-24 02:15,9000,9000,9000,9000,5', '"2026-03-24 02:15" is outside trading hours in Vietnam time.'],
    ['FPT,02/03/2026,9000,9000,9000,9000,5', /^Line 2, column "date": "02\/03\/2026" .* --date-order mdy\.$/],
    ['FPT,2026-03-24,900,900,900,900,5', /^Line 2, column "open": "900" .* --price-unit thousand-vnd\.$/],
    ['FPT,2026-03-24,9.100,9.100,9.100,9.100,1.200', /^Line 2, column "open": "9.100" .* --decimal-mark comma\.$/],
    [
      'FPT,24/03/2026,9,9,9,9,5\nFPT,03/25/2026,9,9,9,9,5',
      '"03/25/2026" has the month first, but "24/03/2026" on line 2 has the day first.',
    ],
  ])('refuses %j', async (row, expectedMessage) => {
    await expect(importLines([CANDLE_HEADER, row])).rejects.toThrow(expectedMessage);
  });

  it('refuses a date that contradicts --date-order', async () => {
    await expect(importLines([CANDLE_HEADER, 'FPT,24/03/2026,9,9,9,9,5'], { dateOrder: 'mdy' })).rejects.toThrow(
      '"24/03/2026" has the day first, but --date-order is mdy.',
    );
  });

  it('names --symbol for a file without a symbol column', async () => {
    await expect(importLines(['date,open,high,low,close', '2026-03-24,9,9,9,9'])).rejects.toThrow('with --symbol');
  });

  it('refuses an unknown --symbol', async () => {
    await expect(importLines(['date,open,high,low,close', '2026-03-24,9,9,9,9'], { symbol: 'XYZ' })).rejects.toThrow(
      '--symbol "XYZ" is not a known asset.',
    );
  });
});

import { listAssetsRoute, listHolidaysRoute, listQuotesRoute, type Asset, type Quote } from '@phin/core';

import { stubRoute, type RouteStub } from './routeStubs';

/** Monday 10:00 in Vietnam. The server's clock in component tests starts here. */
export const TEST_TIME = '2026-03-02T03:00:00.000Z';

export function createTestAsset(fields: Partial<Asset> & Pick<Asset, 'symbol'>): Asset {
  return {
    name: `Công ty Cổ phần ${fields.symbol} Việt Nam`,
    nameEn: null,
    shortName: null,
    kind: 'stock',
    exchange: 'HOSE',
    sector: null,
    sectorEn: null,
    currency: 'VND',
    sharesOutstanding: null,
    referencePrice: null,
    updatedAt: TEST_TIME,
    ...fields,
  };
}

/** `change` and `changePct` follow from `last` and `referencePrice`. */
export function createTestQuote(fields: Partial<Quote> & Pick<Quote, 'symbol' | 'last'>): Quote {
  const referencePrice = fields.referencePrice ?? fields.last;
  const change = fields.last - referencePrice;
  return {
    change,
    changePct: (change / referencePrice) * 100,
    volume: 1_000_000,
    open: referencePrice,
    high: Math.max(fields.last, referencePrice),
    low: Math.min(fields.last, referencePrice),
    referencePrice,
    ceilingPrice: null,
    floorPrice: null,
    asOf: TEST_TIME,
    delayMin: 0,
    ...fields,
  };
}

export const TEST_ASSETS = [
  createTestAsset({ symbol: 'FPT', name: 'Công ty Cổ phần FPT', nameEn: 'FPT Corporation' }),
  createTestAsset({ symbol: 'HPG', name: 'Công ty Cổ phần Tập đoàn Hòa Phát', shortName: 'Hòa Phát' }),
  createTestAsset({ symbol: 'VCB', name: 'Ngân hàng TMCP Ngoại thương Việt Nam', shortName: 'Vietcombank' }),
  createTestAsset({ symbol: 'ACV', name: 'Tổng Công ty Cảng hàng không Việt Nam', exchange: 'UPCOM' }),
  createTestAsset({ symbol: 'VNINDEX', name: 'VN-Index', kind: 'index' }),
  createTestAsset({ symbol: 'BTC-USD', name: 'Bitcoin', kind: 'crypto', exchange: null, currency: 'USD' }),
  createTestAsset({
    symbol: 'GOLD-USD',
    name: 'Vàng',
    nameEn: 'Gold',
    kind: 'commodity',
    exchange: null,
    currency: 'USD',
  }),
];

export const TEST_QUOTES = [
  createTestQuote({ symbol: 'FPT', last: 102_000, referencePrice: 100_000, ceilingPrice: 107_000, floorPrice: 93_000 }),
  createTestQuote({ symbol: 'HPG', last: 26_750, referencePrice: 25_000, ceilingPrice: 26_750, floorPrice: 23_250 }),
  createTestQuote({ symbol: 'VCB', last: 59_400, referencePrice: 60_000, ceilingPrice: 64_200, floorPrice: 55_800 }),
  createTestQuote({ symbol: 'ACV', last: 50_000 }),
  createTestQuote({ symbol: 'VNINDEX', last: 1_256.25, referencePrice: 1_250 }),
  createTestQuote({ symbol: 'BTC-USD', last: 63_000, referencePrice: 60_000 }),
  createTestQuote({ symbol: 'GOLD-USD', last: 2_970, referencePrice: 3_000 }),
];

export function stubMarket(assets: Asset[] = TEST_ASSETS, quotes: Quote[] = TEST_QUOTES): RouteStub[] {
  return [
    stubRoute(listAssetsRoute, { assets }),
    stubRoute(listQuotesRoute, { quotes }),
    stubRoute(listHolidaysRoute, { holidays: [] }),
  ];
}

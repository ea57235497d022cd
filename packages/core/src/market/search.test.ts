import { describe, expect, it } from 'vitest';

import type { Asset } from './asset';
import { createSearchIndex, searchAssets } from './search';

function createAsset(symbol: string, name: string, fields: Partial<Asset> = {}): Asset {
  const names = { name, nameEn: null, shortName: null, sector: null, sectorEn: null };
  const figures = { sharesOutstanding: null, referencePrice: 10_000, updatedAt: '2026-03-02T00:00:00Z' };
  return { symbol, kind: 'stock', exchange: 'HOSE', currency: 'VND', ...names, ...figures, ...fields };
}

function searchSymbols(assets: Asset[], text: string) {
  return searchAssets(createSearchIndex(assets), text).map((asset) => asset.symbol);
}

const ASSETS = [
  createAsset('DSN', 'Công viên nước Đầm Sen'),
  createAsset('HPG', 'Tập đoàn Hòa Phát', { nameEn: 'Hoa Phat Steel Group' }),
  createAsset('VCB', 'Ngân hàng Thương mại Cổ phần Ngoại thương', { shortName: 'Vietcombank' }),
  createAsset('VNINDEX', 'Chỉ số HOSE', { kind: 'index' }),
  createAsset('BTC-USD', 'Bitcoin', { kind: 'crypto' }),
];

describe('searchAssets', () => {
  it.each([
    ['dam sen', 'DSN'],
    ['ĐẦM SEN', 'DSN'],
    ['ĐẦM SEN'.normalize('NFD'), 'DSN'],
    ['\u00d0ẦM SEN', 'DSN'],
    ['  hoà   phát ', 'HPG'],
    ['hoaphat', 'HPG'],
    ['steel', 'HPG'],
    ['vietcom', 'VCB'],
    ['ngân hàng ngoại thương', 'VCB'],
    ['VN-Index', 'VNINDEX'],
    ['index', 'VNINDEX'],
    ['btc/usd', 'BTC-USD'],
  ])('finds "%s" in %s', (text, expectedSymbol) => {
    expect(searchSymbols(ASSETS, text)).toEqual([expectedSymbol]);
  });

  it.each(['', '  ', '.*', 'zzz'])('finds nothing for "%s"', (text) => {
    expect(searchSymbols(ASSETS, text)).toEqual([]);
  });

  it('ranks exact symbol, symbol prefix, word prefix, then substring', () => {
    const assets = [
      createAsset('AAA', 'Megastar'),
      createAsset('BBB', 'Petro Gasoline'),
      createAsset('GAS2', 'Khí hai'),
      createAsset('GAS-USD', 'Khí tự nhiên', { kind: 'commodity' }),
      createAsset('GAS', 'Khí Việt Nam'),
    ];

    expect(searchSymbols(assets, 'gas')).toEqual(['GAS', 'GAS-USD', 'GAS2', 'BBB', 'AAA']);
  });

  it('puts the larger company first within a rank', () => {
    const assets = [
      createAsset('VAA', 'A', { sharesOutstanding: 1e6 }),
      createAsset('VCB', 'B', { sharesOutstanding: 8e9 }),
    ];

    expect(searchSymbols(assets, 'v')).toEqual(['VCB', 'VAA']);
  });

  it('returns at most 30 results', () => {
    const assets = Array.from({ length: 40 }, (_, index) => createAsset(`A${index}`, 'Công ty'));

    expect(searchSymbols(assets, 'a')).toHaveLength(30);
  });
});

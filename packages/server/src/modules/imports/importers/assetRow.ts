import { ASSET_KINDS, CURRENCIES, EXCHANGES, hasExchangeSessions } from '@phin/core';

import type { ColumnDefinitions } from '../csv/header';
import type { CsvRow } from '../CsvRow';
import { NUMBER_TYPES } from '../format/numberTypes';
import { createCellError, type Cell } from '../ImportError';
import type { TableRow } from '../storage/targetTable';
import { SYMBOL_COLUMN } from './commonColumns';

export const ASSET_COLUMNS = {
  symbol: SYMBOL_COLUMN,
  kind: { names: ['kind', 'loại'], isOptional: true },
  exchange: { names: ['exchange', 'sàn'], isOptional: true },
  currency: { names: ['currency', 'tiền tệ'], isOptional: true },
  name: { names: ['name', 'organ_name', 'tên', 'tên công ty'] },
  nameEn: { names: ['name_en', 'en_organ_name', 'tên tiếng Anh'], isOptional: true },
  shortName: { names: ['short_name', 'organ_short_name', 'tên viết tắt'], isOptional: true },
  sector: { names: ['sector', 'ngành'], isOptional: true },
  sectorEn: { names: ['sector_en'], isOptional: true },
  sharesOutstanding: { names: ['shares_outstanding', 'cổ phiếu lưu hành'], isOptional: true },
} satisfies ColumnDefinitions<string>;

export type AssetColumn = keyof typeof ASSET_COLUMNS;

const KEYWORD_ALIASES = new Map([['HSX', 'HOSE']]);

function readKeyword<Keyword extends string>(cell: Cell, keywords: readonly Keyword[]): Keyword {
  const text = cell.text.normalize('NFKC').toUpperCase();
  const keyword = keywords.find((candidate) => candidate.toUpperCase() === (KEYWORD_ALIASES.get(text) ?? text));
  if (keyword === undefined) throw createCellError(cell, `is not one of ${keywords.join(', ')}`);
  return keyword;
}

export function readAsset(row: CsvRow<AssetColumn>): TableRow<'assets'> {
  const symbol = row.readCode('symbol');
  const kind = row.hasValue('kind') ? readKeyword(row.getCell('kind'), ASSET_KINDS) : 'stock';
  const defaultCurrency = hasExchangeSessions(kind) ? 'VND' : 'USD';
  const currency = row.hasValue('currency') ? readKeyword(row.getCell('currency'), CURRENCIES) : defaultCurrency;
  // UNI and GAS are also stocks, which a coin or commodity of the same symbol would overwrite.
  if (!hasExchangeSessions(kind) && !symbol.endsWith(`-${currency}`)) {
    throw createCellError(row.getCell('symbol'), `must end with -${currency}, because its kind is ${kind}`);
  }
  const shareCount = row.readOptionalNumber('sharesOutstanding', NUMBER_TYPES.amount);
  if (shareCount !== null && !Number.isSafeInteger(shareCount)) {
    throw createCellError(row.getCell('sharesOutstanding'), 'is not a whole number of shares');
  }

  return {
    symbol,
    kind,
    exchange: kind === 'stock' ? readKeyword(row.getCell('exchange'), EXCHANGES) : null,
    currency,
    name: row.readText('name'),
    nameEn: row.readOptionalText('nameEn'),
    shortName: row.readOptionalText('shortName'),
    sector: row.readOptionalText('sector'),
    sectorEn: row.readOptionalText('sectorEn'),
    sharesOutstanding: shareCount === 0 ? null : shareCount,
  };
}

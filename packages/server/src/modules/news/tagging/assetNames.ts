import type { Asset, NewsCategory } from '@phin/core';

import { EXTRA_NAMES_BY_SYMBOL } from './vocabulary';

export type TaggableAsset = Pick<Asset, 'symbol' | 'kind' | 'name' | 'shortName'>;

export interface AssetName {
  text: string;
  /** The text must capitalize the words that the name does, since "hòa phát" and "hoa sen" are also plain words. */
  isProperNoun?: boolean;
  /** The only category of feed in which the name means this asset. */
  category?: NewsCategory;
}

/** Shorter coin names, such as Sui and Pepe, are also words and people. */
const MIN_DISTINCTIVE_NAME_LENGTH = 6;
/** "Masan" in "Tập đoàn Masan", or a brand in parentheses. Not in "Chứng khoán VPBank", where it is the parent's. */
const BRAND_PATTERN = /(?<=^Tập đoàn |\()[A-Za-z]{5,}(?=\)?$)/;
/** "Thép Việt Nam" and "Chăn nuôi Việt Nam" usually mean the whole industry. */
const INDUSTRY_NAME_PATTERN = /^(?:\S+ ){1,2}Việt Nam$/;

function listStockNames({ symbol, shortName }: TaggableAsset): AssetName[] {
  const texts = [shortName, shortName?.match(BRAND_PATTERN)?.[0]].filter((text) => typeof text === 'string');
  return texts
    .filter((text) => text !== symbol && !INDUSTRY_NAME_PATTERN.test(text))
    .map((text) => ({ text, isProperNoun: true }));
}

function listCommodityNames(name: string): AssetName[] {
  // Outside commodity news, "đồng" is far more often a currency or a coin than copper.
  const priceName: AssetName = { text: `giá ${name}`, category: /^đồng$/i.test(name) ? 'commodities' : undefined };
  // Alone, a name of one word is also a colour or a unit.
  return name.includes(' ') ? [priceName, { text: name, category: 'commodities' }] : [priceName];
}

function listListingNames(asset: TaggableAsset): AssetName[] {
  const text = asset.shortName ?? asset.name;
  switch (asset.kind) {
    case 'stock':
      return listStockNames(asset);
    case 'index':
      return [{ text }, { text: asset.symbol }];
    case 'crypto':
      return [text.length >= MIN_DISTINCTIVE_NAME_LENGTH ? { text } : { text, isProperNoun: true, category: 'crypto' }];
    case 'commodity':
      return listCommodityNames(text);
  }
}

/** Returns the names that identify `asset` in a news text without its ticker. */
export function listAssetNames(asset: TaggableAsset): AssetName[] {
  const extraNames = EXTRA_NAMES_BY_SYMBOL[asset.symbol] ?? [];
  return [...listListingNames(asset), ...extraNames.map((text) => ({ text, isProperNoun: asset.kind === 'stock' }))];
}

import type { AssetKind } from '@phin/core';

import { createCellError, type Cell } from './ImportError';

const MAX_UNKNOWN_EXAMPLE_COUNT = 10;

/** What vendors add to a symbol: "HOSE:FPT", "FPT.VN", and the T of "BTCUSDT". */
const VENDOR_AFFIX_PATTERN = /^\w+:|\.(?:VN|HM|HN)$|(?<=USD)T$/g;

export interface KnownAsset {
  symbol: string;
  kind: AssetKind;
}

/** Gives "HNX-INDEX", "hnxindex" and "HNX:HNXINDEX" the same key. */
function buildSpellingKey(symbol: string): string {
  return symbol
    .normalize('NFKC')
    .toUpperCase()
    .replace(VENDOR_AFFIX_PATTERN, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Resolves the symbols of a file to stored assets, delisted ones included. */
export class AssetLookup {
  /** The first few symbols that matched no asset. */
  readonly unknownSymbolExamples = new Set<string>();
  private readonly assetsBySpelling: ReadonlyMap<string, KnownAsset>;

  constructor(assets: readonly KnownAsset[]) {
    // Exact symbols come last, so that they replace an equal spelling key.
    this.assetsBySpelling = new Map([
      ...assets.map((asset) => [buildSpellingKey(asset.symbol), asset] as const),
      ...assets.map((asset) => [asset.symbol, asset] as const),
    ]);
  }

  findAsset(symbol: string): KnownAsset | undefined {
    return this.assetsBySpelling.get(symbol) ?? this.assetsBySpelling.get(buildSpellingKey(symbol));
  }

  readAsset(cell: Cell): KnownAsset | undefined {
    if (cell.text === '') throw createCellError(cell, 'is not a symbol');
    const asset = this.findAsset(cell.text);
    if (!asset && this.unknownSymbolExamples.size < MAX_UNKNOWN_EXAMPLE_COUNT) {
      this.unknownSymbolExamples.add(cell.text);
    }
    return asset;
  }
}

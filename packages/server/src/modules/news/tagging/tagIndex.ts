import { getDisplaySymbol, type AssetKind } from '@phin/core';

import { listAssetNames, type AssetName, type TaggableAsset } from './assetNames';
import { UNRELATED_PHRASES } from './vocabulary';
import { splitWords, type Word } from './words';

export interface Phrase extends AssetName {
  words: Word[];
  /** Null for a phrase that only keeps a shorter one from matching. */
  symbol: string | null;
}

export interface TagIndex {
  phrasesByFirstWord: ReadonlyMap<string, readonly Phrase[]>;
  stocksByTicker: ReadonlyMap<string, TaggableAsset>;
  coinsByTicker: ReadonlyMap<string, TaggableAsset>;
}

const indexesByAssetList = new WeakMap<readonly TaggableAsset[], TagIndex>();

function indexPhrases(assets: readonly TaggableAsset[]): Map<string, Phrase[]> {
  const names = [
    ...assets.flatMap((asset) => listAssetNames(asset).map((name) => ({ ...name, symbol: asset.symbol }))),
    ...UNRELATED_PHRASES.map((text) => ({ text, symbol: null })),
  ];
  const phrasesByFirstWord = new Map<string, Phrase[]>();
  for (const name of names) {
    const words = splitWords(name.text);
    if (!words[0]) continue;
    const phrases = phrasesByFirstWord.get(words[0].key) ?? [];
    phrases.push({ ...name, words });
    phrasesByFirstWord.set(words[0].key, phrases);
  }
  return phrasesByFirstWord;
}

function indexTickers(assets: readonly TaggableAsset[], kind: AssetKind): Map<string, TaggableAsset> {
  return new Map(assets.filter((asset) => asset.kind === kind).map((asset) => [getDisplaySymbol(asset.symbol), asset]));
}

/** Builds the index once per `assets` array. */
export function getTagIndex(assets: readonly TaggableAsset[]): TagIndex {
  const index = indexesByAssetList.get(assets) ?? {
    phrasesByFirstWord: indexPhrases(assets),
    stocksByTicker: indexTickers(assets, 'stock'),
    coinsByTicker: indexTickers(assets, 'crypto'),
  };
  indexesByAssetList.set(assets, index);
  return index;
}

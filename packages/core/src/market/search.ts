import { foldText } from '../text/foldText';
import { getDisplaySymbol, type Asset } from './asset';
import { createTextColumn, findMatchingRows, type TextColumn } from './textColumn';

const MAX_SEARCH_RESULTS = 30;

/** Indices, coins and commodities have no market capitalization. They rank like a large company, in đồng. */
const NON_STOCK_WEIGHT = 20e12;

/** Each column has one folded row per asset, without punctuation. */
export interface SearchIndex {
  /** The largest company first. */
  assets: readonly Asset[];
  symbols: TextColumn;
  displaySymbols: TextColumn;
  /** The words of every name, each preceded by a space. */
  words: TextColumn;
  /** The words without spaces, so that "hoaphat" finds "Hòa Phát". */
  letters: TextColumn;
}

function foldWords(text: string): string {
  return ` ${foldText(text)}`.replace(/[^a-z0-9]+/g, ' ').trimEnd();
}

function foldSymbol(symbol: string): string {
  return symbol.toLowerCase().replace(/[._-]/g, '');
}

function getSearchWeight({ kind, sharesOutstanding, referencePrice }: Asset): number {
  return kind === 'stock' ? (sharesOutstanding ?? 0) * (referencePrice ?? 0) : NON_STOCK_WEIGHT;
}

/** Folds every name, so that a keystroke costs only string scans. Build it once per asset list. */
export function createSearchIndex(unsortedAssets: readonly Asset[]): SearchIndex {
  const assets = unsortedAssets
    .map((asset) => ({ asset, weight: getSearchWeight(asset) }))
    .sort((first, second) => second.weight - first.weight)
    .map(({ asset }) => asset);
  const wordRows = assets.map(({ shortName, name, nameEn }) => foldWords(`${shortName ?? ''} ${name} ${nameEn ?? ''}`));
  return {
    assets,
    symbols: createTextColumn(assets.map(({ symbol }) => foldSymbol(symbol))),
    displaySymbols: createTextColumn(assets.map(({ symbol }) => foldSymbol(getDisplaySymbol(symbol)))),
    words: createTextColumn(wordRows),
    letters: createTextColumn(wordRows.map((row) => row.replaceAll(' ', ''))),
  };
}

function* findRowsWithAllWords(column: TextColumn, words: string): Generator<number> {
  const wordPrefixes = words.split(/(?= )/);
  // Vietnamese names start with their generic words, so the last word selects the fewest rows.
  const lastPrefix = wordPrefixes.pop();
  if (lastPrefix === undefined || wordPrefixes.length === 0) return;
  for (const rowIndex of findMatchingRows(column, lastPrefix)) {
    if (wordPrefixes.every((prefix) => column.rows[rowIndex]?.includes(prefix))) yield rowIndex;
  }
}

/** Yields the best matches first, with repetitions. It is lazy, so a short query stops after its first rank. */
function* rankMatchingRows(index: SearchIndex, words: string): Generator<number> {
  const letters = words.replaceAll(' ', '');
  yield* findMatchingRows(index.symbols, `\n${letters}\n`);
  yield* findMatchingRows(index.displaySymbols, `\n${letters}\n`);
  yield* findMatchingRows(index.symbols, `\n${letters}`);
  yield* findMatchingRows(index.words, words);
  yield* findMatchingRows(index.displaySymbols, letters);
  yield* findMatchingRows(index.letters, letters);
  yield* findRowsWithAllWords(index.words, words);
}

/**
 * Matches symbols and names, ignoring case, accents and punctuation. Ranks exact symbol, symbol prefix, word prefix,
 * substring, then all words in any order; within a rank, the larger company is first.
 */
export function searchAssets(index: SearchIndex, text: string, limit = MAX_SEARCH_RESULTS): Asset[] {
  const words = foldWords(text);
  if (words === '') return [];

  const rowIndices = new Set<number>();
  for (const rowIndex of rankMatchingRows(index, words)) {
    rowIndices.add(rowIndex);
    if (rowIndices.size >= limit) break;
  }
  return [...rowIndices].flatMap((rowIndex) => index.assets[rowIndex] ?? []);
}

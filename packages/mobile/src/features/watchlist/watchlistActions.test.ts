import { describe, expect, it } from 'vitest';

import { sortWatchlists } from '@phin/core';

import { watchlistCollection } from '../../sync/collections';
import { getRecords } from '../../sync/records';
import { createTestDevice } from '../../testing/testDevice';
import { toastAtom } from '../../ui/toast/toastAtom';
import {
  checkWatchlistCapacity,
  createWatchlist,
  deleteWatchlist,
  insertSymbol,
  moveWatchlistToFront,
} from './watchlistActions';

const FULL_SYMBOL_LIST = Array.from({ length: 100 }, (_, index) => `S${index}`);

async function startWithList(symbols: string[] = []) {
  const { runtime } = await createTestDevice();
  const id = createWatchlist(runtime, 'Banks', symbols);
  return { runtime, id, listWatchlists: () => sortWatchlists(getRecords(runtime, watchlistCollection)) };
}

describe('insertSymbol', () => {
  it.each([
    ['ACB', undefined, ['VCB', 'BID', 'CTG', 'ACB']],
    ['ACB', 1, ['VCB', 'ACB', 'BID', 'CTG']],
    ['VCB', 2, ['BID', 'CTG', 'VCB']],
    ['CTG', 0, ['CTG', 'VCB', 'BID']],
  ])('inserts %s at index %s', async (symbol, index, expectedSymbols) => {
    const { runtime, id, listWatchlists } = await startWithList(['VCB', 'BID', 'CTG']);

    insertSymbol(runtime, id, symbol, index);

    expect(listWatchlists()[0]?.symbols).toEqual(expectedSymbols);
  });

  it('returns false for the 101st symbol', async () => {
    const { runtime, id } = await startWithList(FULL_SYMBOL_LIST);

    expect(insertSymbol(runtime, id, 'VCB')).toBe(false);
  });

  it('shows the limit for the 101st symbol', async () => {
    const { runtime, id } = await startWithList(FULL_SYMBOL_LIST);

    insertSymbol(runtime, id, 'VCB');

    expect(runtime.store.get(toastAtom)?.message).toContain('“Banks” already has 100 assets');
  });

  it('does not restore a deleted list', async () => {
    const { runtime, id, listWatchlists } = await startWithList();
    deleteWatchlist(runtime, id);

    insertSymbol(runtime, id, 'VCB');

    expect(listWatchlists()).toEqual([]);
  });
});

describe('moveWatchlistToFront', () => {
  it('keeps the order of the other lists', async () => {
    const { runtime, listWatchlists } = await startWithList();
    createWatchlist(runtime, 'Steel');

    moveWatchlistToFront(runtime, createWatchlist(runtime, 'Retail'));

    expect(listWatchlists().map(({ name }) => name)).toEqual(['Retail', 'Banks', 'Steel']);
  });
});

describe('checkWatchlistCapacity', () => {
  it.each([
    [9, true],
    [10, false],
  ])('with %i lists returns %s', async (listCount, expected) => {
    const { runtime } = await createTestDevice();
    for (let index = 0; index < listCount; index++) createWatchlist(runtime, `List ${index}`);

    expect(checkWatchlistCapacity(runtime)).toBe(expected);
  });
});

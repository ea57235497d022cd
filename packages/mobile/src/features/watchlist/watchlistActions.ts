import { v4 as generateUuid } from 'uuid';

import { MAX_WATCHLIST_COUNT, MAX_WATCHLIST_SYMBOL_COUNT, type Watchlist } from '@phin/core';

import type { AppRuntime } from '../../runtime';
import { watchlistCollection } from '../../sync/collections';
import { deleteRecords, getRecords, saveRecords } from '../../sync/records';

type WatchlistChanges = Partial<Pick<Watchlist, 'name' | 'order' | 'symbols'>>;

/** Reads the list at the time of the call, so an action held by a toast or a gesture reverts no later change. */
function updateWatchlist(
  runtime: AppRuntime,
  id: string,
  getChanges: (watchlist: Watchlist) => WatchlistChanges,
): boolean {
  const watchlist = getRecords(runtime, watchlistCollection).find((record) => record.id === id);
  if (!watchlist) return false;
  const updatedWatchlist = { ...watchlist, ...getChanges(watchlist) };
  if (updatedWatchlist.symbols.length > MAX_WATCHLIST_SYMBOL_COUNT) {
    const message = runtime.i18n.t('watchlist:symbolLimit', {
      name: watchlist.name,
      limit: MAX_WATCHLIST_SYMBOL_COUNT,
    });
    runtime.showToast({ message, tone: 'error' });
    return false;
  }
  saveRecords(runtime, watchlistCollection, [updatedWatchlist]);
  return true;
}

/** Returns false, with a toast, when the user already has `MAX_WATCHLIST_COUNT` lists. */
export function checkWatchlistCapacity(runtime: AppRuntime): boolean {
  if (getRecords(runtime, watchlistCollection).length < MAX_WATCHLIST_COUNT) return true;
  runtime.showToast({ message: runtime.i18n.t('watchlist:listLimit', { limit: MAX_WATCHLIST_COUNT }), tone: 'error' });
  return false;
}

/** Returns the id of the new list, which comes last. */
export function createWatchlist(runtime: AppRuntime, name: string, symbols: string[] = []): string {
  const id = generateUuid();
  const orders = getRecords(runtime, watchlistCollection).map(({ order }) => order);
  saveRecords(runtime, watchlistCollection, [{ id, name, symbols, order: Math.max(-1, ...orders) + 1 }]);
  return id;
}

export function renameWatchlist(runtime: AppRuntime, id: string, name: string): void {
  updateWatchlist(runtime, id, () => ({ name }));
}

export function moveWatchlistToFront(runtime: AppRuntime, id: string): void {
  const orders = getRecords(runtime, watchlistCollection).map(({ order }) => order);
  updateWatchlist(runtime, id, () => ({ order: Math.min(...orders) - 1 }));
}

export function deleteWatchlist(runtime: AppRuntime, id: string): void {
  deleteRecords(runtime, watchlistCollection, [id]);
}

/** Adds or moves `symbol` to `index`, by default the end. Returns false when the list is full or has been deleted. */
export function insertSymbol(runtime: AppRuntime, id: string, symbol: string, index = Infinity): boolean {
  return updateWatchlist(runtime, id, ({ symbols }) => {
    const otherSymbols = symbols.filter((listedSymbol) => listedSymbol !== symbol);
    return { symbols: [...otherSymbols.slice(0, index), symbol, ...otherSymbols.slice(index)] };
  });
}

export function removeSymbol(runtime: AppRuntime, id: string, symbol: string): void {
  updateWatchlist(runtime, id, ({ symbols }) => ({
    symbols: symbols.filter((listedSymbol) => listedSymbol !== symbol),
  }));
}

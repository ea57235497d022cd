import { watchlistNameSchema } from '@phin/core';

export type WatchlistNameError = 'empty' | 'tooLong' | 'duplicate';

export function parseWatchlistName(
  text: string,
  otherNames: readonly string[],
): { name: string } | { error: WatchlistNameError } {
  const name = watchlistNameSchema.safeParse(text).data;
  if (name === undefined) return { error: text.trim() === '' ? 'empty' : 'tooLong' };
  const isDuplicate = otherNames.some((otherName) => otherName.toLowerCase() === name.toLowerCase());
  return isDuplicate ? { error: 'duplicate' } : { name };
}

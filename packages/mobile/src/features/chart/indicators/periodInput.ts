import { removeDuplicates } from '@phin/core';

export interface PeriodRange {
  min: number;
  max: number;
}

/** Returns null unless `text` is an integer within `range`. */
export function parsePeriod(text: string, range: PeriodRange): number | null {
  const period = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
  return period >= range.min && period <= range.max ? period : null;
}

export function isPeriodInvalid(text: string, range: PeriodRange): boolean {
  return text.trim() !== '' && parsePeriod(text, range) === null;
}

/** Skips the texts that are empty, invalid or repeated. */
export function parsePeriods(texts: readonly string[], range: PeriodRange): number[] {
  return removeDuplicates(texts.flatMap((text) => parsePeriod(text, range) ?? []));
}

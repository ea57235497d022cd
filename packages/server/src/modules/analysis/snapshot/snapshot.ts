import {
  FIGURE_IDS,
  type Asset,
  type CitedHeadline,
  type Figure,
  type FigureId,
  type QuickScanResult,
} from '@phin/core';

export type Technicals = Omit<QuickScanResult, 'asset' | 'summary' | 'disclaimer'>;

/** Everything that a run may state, computed once when the run is created and stored with it. */
export interface RunSnapshot {
  asset: Pick<Asset, 'symbol' | 'name' | 'nameEn' | 'kind' | 'currency' | 'sector' | 'sectorEn'>;
  technicals: Technicals;
  figures: Figure[];
  headlines: CitedHeadline[];
}

/** Returns the available figures among `ids`, in the order of `ids` and without duplicates. */
export function selectFigures({ figures }: { figures: readonly Figure[] }, ids: readonly FigureId[]): Figure[] {
  return [...new Set(ids)].flatMap((id) => figures.find((figure) => figure.id === id) ?? []);
}

/** Leaves out a value that is missing or not finite, so that an unavailable figure never reads as 0. */
export function createFigures(date: string | null, values: Partial<Record<FigureId, number | null>>): Figure[] {
  return FIGURE_IDS.flatMap((id) => {
    const value = values[id] ?? NaN;
    return Number.isFinite(value) ? { id, value, date } : [];
  });
}

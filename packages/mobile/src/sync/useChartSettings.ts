import { useCallback, useMemo } from 'react';

import { createChartSettings, type ChartSettings } from '@phin/core';

import { useChartDefaults } from '../features/account/useUser';
import { useRuntime } from '../runtime';
import { createChartSettingsCollection } from './collections';
import { getRecords, saveRecords } from './records';
import { useSyncedRecords } from './useSyncedRecords';

export interface SyncedChartSettings {
  /** The chart defaults until the symbol has settings of its own. */
  settings: ChartSettings;
  /** True while settings stored in the account may still replace `settings`. */
  isLoading: boolean;
  updateSettings: (changes: Partial<ChartSettings>) => void;
}

export function useChartSettings(symbol: string): SyncedChartSettings {
  const runtime = useRuntime();
  const chartDefaults = useChartDefaults();
  const defaultSettings = useMemo(() => createChartSettings(chartDefaults), [chartDefaults]);
  const collection = useMemo(() => createChartSettingsCollection(symbol), [symbol]);
  const { records, query } = useSyncedRecords(collection);

  const updateSettings = useCallback(
    (changes: Partial<ChartSettings>) => {
      const currentSettings = getRecords(runtime, collection)[0]?.settings ?? defaultSettings;
      saveRecords(runtime, collection, [{ id: symbol, settings: { ...currentSettings, ...changes } }]);
    },
    [runtime, collection, symbol, defaultSettings],
  );

  return {
    settings: records[0]?.settings ?? defaultSettings,
    isLoading: query.isLoading && records.length === 0,
    updateSettings,
  };
}

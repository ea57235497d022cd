import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { INITIAL_CHART_DEFAULTS, type AccountPreferences, type ChartDefaults, type User } from '@phin/core';

import { useRuntime } from '../../runtime';
import { preferencesTarget, updatePreferences } from '../../sync/preferences';
import { useQueuedEdits } from '../../sync/queueHooks';
import { confirmedUserAtom } from './session';

function useQueuedPreferences(): Partial<AccountPreferences> | undefined {
  return useQueuedEdits(preferencesTarget)[0]?.changes;
}

/** The signed-in user with their queued changes applied, or null for a guest. */
export function useUser(): User | null {
  const confirmedUser = useAtomValue(confirmedUserAtom);
  const queuedPreferences = useQueuedPreferences();
  return useMemo(() => confirmedUser && { ...confirmedUser, ...queuedPreferences }, [confirmedUser, queuedPreferences]);
}

/** The chart defaults of the signed-in user, or of the guest. */
export function useChartDefaults(): ChartDefaults {
  const confirmedUser = useAtomValue(confirmedUserAtom);
  return useQueuedPreferences()?.chartDefaults ?? confirmedUser?.chartDefaults ?? INITIAL_CHART_DEFAULTS;
}

/** Returns the function that changes preferences through the edit queue, so it works offline and for a guest. */
export function useUpdatePreferences(): (changes: Partial<AccountPreferences>) => void {
  const runtime = useRuntime();
  return (changes) => updatePreferences(runtime, changes);
}

import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { syncFailuresAtom } from '../../sync/syncFailures';
import { Button, PaddedView, Sheet, Text } from '../../ui';

/** A sheet, not a toast: an upload can end at any moment, and the user must not miss that an edit was lost. */
export function SyncFailureSheet(): ReactElement {
  const { t } = useTranslation(['account', 'errors']);
  const [failures, setFailures] = useAtom(syncFailuresAtom);
  const closeSheet = (): void => setFailures([]);

  return (
    <Sheet isOpen={failures.length > 0} onClose={closeSheet} title={t('sync.failureTitle')}>
      <PaddedView>
        {failures.map(({ subject, reason }) => (
          <View key={`${subject} ${reason}`}>
            <Text variant="rowTitle">{subject}</Text>
            <Text variant="label">{reason === 'superseded' ? t('sync.superseded') : t(`errors:${reason}`)}</Text>
          </View>
        ))}
        <Button variant="secondary" label={t('sync.acknowledge')} onPress={closeSheet} />
      </PaddedView>
    </Sheet>
  );
}

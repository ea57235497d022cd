import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../ui';

/** Asks before the screen closes with typed text. Replacing the screen with the published report needs no question. */
export function DiscardDraftSheet({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return (
    <ConfirmSheet
      isDestructive
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('publish.discardTitle')}
      message={t('publish.discardMessage')}
      confirmLabel={t('publish.discard')}
      onConfirm={() => {
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}

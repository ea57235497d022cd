import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../runtime';
import { useQueuedEditCount } from '../../sync/queueHooks';
import { SPACING } from '../../theme';
import { ConfirmSheet, ListRow } from '../../ui';
import { signOut } from '../account/sessionLifecycle';

export function SessionActions({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation(['settings', 'account']);
  const runtime = useRuntime();
  const navigation = useNavigation();
  const editCount = useQueuedEditCount(userId);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsyncedEdits = editCount > 0;

  return (
    <View style={styles.actions}>
      <ListRow icon={LogOut} title={t('signOut.action')} trailing={null} onPress={() => setIsConfirming(true)} />
      <ListRow
        icon={Trash2}
        title={t('account:deletion.title')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('signOut.title')}
        message={hasUnsyncedEdits ? t('signOut.warning', { count: editCount }) : t('signOut.message')}
        confirmLabel={t(hasUnsyncedEdits ? 'signOut.discard' : 'signOut.action')}
        onConfirm={() => void signOut(runtime)}
        isDestructive={hasUnsyncedEdits}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { paddingTop: SPACING.sm } });

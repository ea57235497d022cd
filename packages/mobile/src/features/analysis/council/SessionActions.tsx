import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CouncilRun } from '@phin/core';

import { useIsOnline } from '../../../api';
import { Button, type ButtonProps } from '../../../ui';
import { ROLE_ICONS } from '../appearance';
import { buttonRowStyles } from '../buttonRowStyles';

interface SessionActionsProps {
  run: CouncilRun;
  onShowConclusion: () => void;
}

/** A session is published once, so afterwards the second button opens its report. */
export function SessionActions({ run: { id, reportId }, onShowConclusion }: SessionActionsProps): ReactElement {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const reportAction: ButtonProps =
    reportId === null
      ? {
          icon: Send,
          label: t('council.publish'),
          isDisabled: !isOnline,
          onPress: () => navigation.navigate('PublishReport', { runId: id }),
        }
      : { icon: FileText, label: t('council.viewReport'), onPress: () => navigation.navigate('Report', { reportId }) };

  return (
    <View style={buttonRowStyles.row}>
      <Button
        variant="secondary"
        icon={ROLE_ICONS.moderator}
        label={t('council.showConclusion')}
        onPress={onShowConclusion}
        style={buttonRowStyles.button}
      />
      <Button variant="secondary" style={buttonRowStyles.button} {...reportAction} />
    </View>
  );
}

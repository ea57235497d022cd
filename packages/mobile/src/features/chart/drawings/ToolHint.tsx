import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DrawingType } from '@phin/core';

import { SPACING } from '../../../theme';
import { AnnouncedText, IconButton } from '../../../ui';
import { FloatingBar } from './FloatingBar';

export function ToolHint({ tool, onCancel }: { tool: DrawingType; onCancel: () => void }): ReactElement {
  const { t } = useTranslation(['chart', 'common']);
  return (
    <FloatingBar>
      <AnnouncedText variant="label" color="textPrimary" style={styles.hint}>
        {t(`drawings.tools.${tool}.hint`)}
      </AnnouncedText>
      <IconButton icon={X} size={16} label={t('common:cancel')} onPress={onCancel} />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({ hint: { flexShrink: 1, paddingLeft: SPACING.sm, paddingVertical: SPACING.xs } });

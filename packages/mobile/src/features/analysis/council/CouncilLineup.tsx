import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ROLE_NAMES } from '@phin/core';

import { useLocale } from '../../../i18n';
import { SPACING } from '../../../theme';
import { SectionLabel, Text } from '../../../ui';
import { ROLE_ICONS } from '../appearance';
import { IconTile } from '../IconTile';
import { COUNCIL_STAGES } from './stages';

const MIN_THREE_COLUMN_WIDTH = 375;

/** The 12 roles by stage, for a user who has not seen a session yet. */
export function CouncilLineup(): ReactElement {
  const { t } = useTranslation('analysis');
  const locale = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = width / fontScale >= MIN_THREE_COLUMN_WIDTH ? '33.3%' : '50%';
  return (
    <View>
      <SectionLabel title={t('council.lineup')} />
      {COUNCIL_STAGES.map(({ name, roles }) => (
        <View key={name} style={styles.stage}>
          <Text variant="button">{t(`council.stages.${name}`)}</Text>
          <View style={styles.roles}>
            {roles.map((role) => (
              <View key={role} style={[styles.role, { width: columnWidth }]}>
                <IconTile icon={ROLE_ICONS[role]} size={14} />
                <Text variant="secondary" color="text">
                  {ROLE_NAMES[role][locale]}
                </Text>
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  roles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  role: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ROLE_NAMES, STANCE_NAMES, type CouncilRole, type PriceUnit, type RoleCard } from '@phin/core';

import { useLocale } from '../../../i18n';
import { SPACING, useTheme } from '../../../theme';
import { Card, Skeleton, Tag, Text } from '../../../ui';
import { ROLE_ICONS, STANCE_COLORS } from '../appearance';
import { IconTile } from '../IconTile';
import { CitedSources } from './CitedSources';

interface RoleCardFrameProps {
  role: CouncilRole;
  respondsTo?: CouncilRole | null;
  status: ReactNode;
  children: ReactNode;
}

function RoleCardFrame({ role, respondsTo, status, children }: RoleCardFrameProps): ReactElement {
  const { t } = useTranslation('analysis');
  const locale = useLocale();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={ROLE_ICONS[role]} />
        <View style={styles.titles}>
          <Text variant="rowTitle" role="heading">
            {ROLE_NAMES[role][locale]}
          </Text>
          {respondsTo && (
            <Text variant="secondary">{t('council.respondsTo', { role: ROLE_NAMES[respondsTo][locale] })}</Text>
          )}
        </View>
        {status}
      </View>
      {children}
    </Card>
  );
}

export function FinishedRoleCard({ card, priceUnit }: { card: RoleCard; priceUnit: PriceUnit }): ReactElement {
  const { t } = useTranslation('analysis');
  const locale = useLocale();
  const { role, respondsTo, stance, argument, figures, headlines } = card;
  const status = stance ? (
    <Tag label={STANCE_NAMES[stance][locale]} color={STANCE_COLORS[stance]} />
  ) : (
    <Tag label={t('council.noData')} />
  );
  return (
    <RoleCardFrame role={role} respondsTo={respondsTo} status={status}>
      <Text selectable variant={stance ? 'body' : 'secondary'}>
        {argument}
      </Text>
      {stance && <CitedSources figures={figures} headlines={headlines} priceUnit={priceUnit} />}
    </RoleCardFrame>
  );
}

export function PendingRoleCard({ role, isWriting }: { role: CouncilRole; isWriting: boolean }): ReactElement {
  const { t } = useTranslation('analysis');
  const { colors } = useTheme();
  const status = isWriting ? (
    <ActivityIndicator color={colors.textSecondary} aria-label={t('council.writing')} />
  ) : (
    <Text variant="secondary">{t('council.queued')}</Text>
  );
  return (
    <RoleCardFrame role={role} status={status}>
      {isWriting && <Skeleton />}
      {isWriting && <Skeleton width="70%" />}
    </RoleCardFrame>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
});

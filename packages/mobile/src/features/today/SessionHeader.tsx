import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getVietnamTimeParts } from '@phin/core';

import { useServerTime } from '../../api';
import { useFormatters } from '../../i18n';
import { SPACING } from '../../theme';
import { Text } from '../../ui';
import { FreshnessBadge, SessionBadge } from '../market';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

export function SessionHeader(): ReactElement {
  const { t } = useTranslation('today');
  const { formatDayMonth } = useFormatters();
  const time = useServerTime();
  const weekday = WEEKDAYS[getVietnamTimeParts(time).weekday] ?? 'sunday';
  return (
    <View style={styles.header}>
      <Text variant="rowTitle" style={styles.date}>{`${t(`weekdays.${weekday}`)}, ${formatDayMonth(time)}`}</Text>
      <View style={styles.badges}>
        <SessionBadge />
        <FreshnessBadge symbol="VNINDEX" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  date: { flexGrow: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACING.xs },
});

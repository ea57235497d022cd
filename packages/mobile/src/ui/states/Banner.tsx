import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintColor, SPACING, useTheme, type ColorToken } from '../../theme';
import type { Action } from '../action';
import { AnnouncedText } from '../AnnouncedText';
import { TrailingButton } from '../controls/TrailingButton';
import { Icon, type IconSource } from '../Icon';

const TONE_COLORS = { info: 'text', warning: 'stale', error: 'down' } as const satisfies Record<string, ColorToken>;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: IconSource;
  action?: Action;
}

export function Banner({ message, tone = 'info', icon, action }: BannerProps): ReactElement {
  const color = TONE_COLORS[tone];
  const backgroundColor = getTintColor(useTheme(), color);
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      {icon && <Icon icon={icon} size={14} color={color} />}
      <AnnouncedText variant="secondary" color={color} role="alert" style={styles.message}>
        {message}
      </AnnouncedText>
      {action && <TrailingButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  message: { flex: 1, paddingVertical: 6 },
});

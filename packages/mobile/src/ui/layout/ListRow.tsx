import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { SPACING, useTheme } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ListRowProps extends RowProps {
  value?: string;
  /** Replaces the chevron of a row with `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

interface OptionRowProps extends RowProps {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

function RowContent({ title, subtitle, icon, isDestructive }: RowProps): ReactElement {
  const color = isDestructive ? 'down' : undefined;
  return (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.titles}>
        <Text variant="rowText" color={color}>
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
      </View>
    </>
  );
}

export function ListRow({ value, trailing, onPress, ...row }: ListRowProps): ReactElement {
  const content = (
    <>
      <RowContent {...row} />
      {value !== undefined && (
        <Text variant="rowText" color="text" align="right" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} isDisabled={row.isDisabled} style={styles.row}>
      {content}
      {trailing === undefined && !row.isDestructive && <Icon icon={ChevronRight} size={16} color="textSecondary" />}
    </Touchable>
  );
}

/** The whole row toggles, so the switch itself takes no touches. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      isDisabled={row.isDisabled}
      style={styles.row}
    >
      <RowContent {...row} />
      <View aria-hidden style={styles.switch}>
        <Switch value={value} trackColor={{ true: colors.accent, false: colors.selectedFill }} thumbColor="white" />
      </View>
    </Touchable>
  );
}

/** One choice of a list, with a check mark when selected. */
export function OptionRow({ role = 'radio', isSelected, onPress, ...row }: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      isDisabled={row.isDisabled}
      style={styles.row}
    >
      <RowContent {...row} />
      {role === 'radio' && isSelected && <Icon icon={Check} color="accent" />}
      {role === 'checkbox' && (
        <Icon icon={isSelected ? SquareCheck : Square} color={isSelected ? 'accent' : 'textSecondary'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 48, paddingHorizontal: SPACING.lg },
  titles: { flex: 1, paddingVertical: SPACING.sm },
  value: { maxWidth: '55%' },
  switch: { pointerEvents: 'none' },
});

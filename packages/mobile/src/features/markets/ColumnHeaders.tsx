import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { Icon, Text, Touchable } from '../../ui';
import { useChangeColumnWidth } from '../market';
import { getNextSort, type MarketSort, type SortColumn } from './marketList';

interface ColumnHeadersProps {
  sort: MarketSort;
  onChange: (sort: MarketSort) => void;
}

function ColumnHeader({
  column,
  sort,
  onChange,
  style,
}: ColumnHeadersProps & { column: SortColumn; style?: ViewStyle }): ReactElement {
  const { t } = useTranslation('markets');
  const styles = useStyles();
  const isActive = sort.key === column;
  const color = isActive ? 'textPrimary' : 'textSecondary';
  const directionIcon = sort.isAscending ? ArrowUp : ArrowDown;
  const direction = t(sort.isAscending ? 'ascending' : 'descending');
  const action = t(`columns.${column}.action`);

  return (
    <Touchable
      feedback="fade"
      aria-label={isActive ? `${action}, ${direction}` : action}
      onPress={() => onChange(getNextSort(sort, column))}
      style={[styles.header, style]}
    >
      <Text variant="caption" color={color}>
        {t(`columns.${column}.label`)}
      </Text>
      <Icon icon={isActive ? directionIcon : ChevronsUpDown} size={12} color={color} />
    </Touchable>
  );
}

export function ColumnHeaders(props: ColumnHeadersProps): ReactElement {
  const styles = useStyles();
  const changeColumnWidth = useChangeColumnWidth();
  return (
    <View style={styles.row}>
      <ColumnHeader column="symbol" style={styles.symbolHeader} {...props} />
      <ColumnHeader column="volume" {...props} />
      <ColumnHeader column="price" style={styles.priceHeader} {...props} />
      <ColumnHeader column="change" style={{ minWidth: changeColumnWidth + SPACING.sm }} {...props} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    paddingLeft: SPACING.lg,
    // Leaves the column of each row's watchlist button empty.
    paddingRight: MIN_TOUCH_SIZE + SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: SPACING.md,
  },
  symbolHeader: { justifyContent: 'flex-start', marginRight: 'auto' },
  priceHeader: { marginLeft: SPACING.sm },
}));

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, SPACING } from '../../theme';
import { BackButton } from '../controls/BackButton';
import { Text } from '../Text';

export interface HeaderProps {
  /** An element, such as a search field, takes the title's space. */
  title: string | ReactElement;
  subtitle?: string;
  /** Buttons at the right. */
  actions?: ReactNode;
  hasBackButton?: boolean;
  /** Uses the smaller title of a sheet, which may take two lines. */
  isCompact?: boolean;
}

export function Header({ title, subtitle, actions, hasBackButton, isCompact }: HeaderProps): ReactElement {
  const styles = useStyles();
  const titleVariant = isCompact || subtitle !== undefined ? 'sheetTitle' : 'screenTitle';

  return (
    <View style={styles.header}>
      {hasBackButton && <BackButton />}
      <View style={[styles.titles, !hasBackButton && styles.inset]}>
        {typeof title === 'string' ? (
          <Text variant={titleVariant} role="heading" numberOfLines={isCompact ? 2 : 1}>
            {title}
          </Text>
        ) : (
          <View style={styles.titleElement}>{title}</View>
        )}
        {subtitle !== undefined && (
          <Text variant="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  titles: { flex: 1, marginRight: SPACING.md, paddingVertical: SPACING.xs },
  titleElement: { paddingVertical: SPACING.xs },
  inset: { marginLeft: SPACING.md },
}));

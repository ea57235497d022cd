import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, SPACING } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';

export interface HeaderProps {
  /** An element, such as a search field, takes the title's space. */
  title: string | ReactElement;
  subtitle?: string;
  /** Buttons at the right. */
  actions?: ReactNode;
  onBack?: () => void;
}

export function Header({ title, subtitle, actions, onBack }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} size={24} color="textPrimary" label={t('back')} onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.inset]}>
        {typeof title === 'string' ? (
          <Text variant={subtitle === undefined ? 'screenTitle' : 'sheetTitle'} role="heading" numberOfLines={1}>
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
  titles: { flex: 1, marginRight: SPACING.md },
  titleElement: { paddingVertical: SPACING.sm },
  inset: { marginLeft: SPACING.md },
}));

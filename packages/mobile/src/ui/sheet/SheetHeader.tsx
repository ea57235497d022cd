import X from 'lucide-react-native/icons/x';
import { createContext, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, SPACING } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';

/** The bottom sheet passes no props of ours to its handle component, so they travel by context. */
export const SheetHeaderContext = createContext<{ title: string; onClose: () => void } | null>(null);

export function SheetHeader(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const header = useContext(SheetHeaderContext);
  if (!header) return null;

  return (
    <View style={styles.header}>
      <Text variant="sheetTitle" role="heading" style={styles.title}>
        {header.title}
      </Text>
      <IconButton icon={X} size={18} label={t('close')} onPress={header.onClose} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII, SPACING } from '../../theme';
import type { Action } from '../action';
import { Button } from '../controls/Button';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
  /** The first is the primary button. */
  actions?: readonly Action[];
}

export function EmptyState({ icon, title, message, actions = [] }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.icon}>
        <Icon icon={icon} size={24} />
      </View>
      <Text variant="sheetTitle" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="label" color="textSecondary" align="center">
          {message}
        </Text>
      )}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === 0 ? 'primary' : 'secondary'}
            style={styles.action}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 32,
    paddingVertical: 40,
  },
  icon: { marginBottom: SPACING.md, padding: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.inputFill },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm, marginTop: SPACING.md },
  action: { minWidth: 120 },
}));

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Locale } from '@phin/core';

import { common as en } from '../../i18n/en/common';
import { common as vi } from '../../i18n/vi/common';
import { createThemedStyles } from '../../theme';
import { EmptyState } from './EmptyState';

interface CrashScreenProps {
  locale: Locale;
  onRestart: () => void;
}

/** Needs no provider, because it also reports a runtime that failed to start. */
export function CrashScreen({ locale, onRestart }: CrashScreenProps): ReactElement {
  const styles = useStyles();
  const { title, message, action } = { vi, en }[locale].crash;
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={CircleAlert}
        title={title}
        message={message}
        actions={[{ label: action, onPress: onRestart }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.background } }));

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SPACING } from '../../theme';
import { OfflineBanner } from '../states/OfflineBanner';
import { Header, type HeaderProps } from './Header';
import { ScrollContent } from './ScrollContent';

export interface ScreenProps extends Omit<HeaderProps, 'hasBackButton' | 'isCompact'> {
  /** Wraps `children` in `ScrollContent`. Leave it off when they hold a list. */
  isScrollable?: boolean;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?: () => Promise<unknown>;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The `dataUpdatedAt` of the screen's main query, for the offline banner. */
  dataUpdatedAt?: number;
  /** A tab has no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  children?: ReactNode;
}

/** The frame of a screen: safe areas, header, offline banner and keyboard avoidance. */
export function Screen({
  isScrollable = false,
  onRefresh,
  footer,
  dataUpdatedAt,
  isTab = false,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = { paddingTop: top, paddingBottom: isTab ? 0 : bottom, paddingLeft: left, paddingRight: right };

  return (
    <View style={[styles.screen, safeArea]}>
      {/* Android draws edge to edge, so its window no longer resizes for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" enabled={!isTab} style={styles.content}>
        <Header {...headerProps} hasBackButton={!isTab} />
        <OfflineBanner dataUpdatedAt={dataUpdatedAt} />
        <View style={styles.content}>
          {isScrollable ? <ScrollContent onRefresh={onRefresh}>{children}</ScrollContent> : children}
        </View>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));

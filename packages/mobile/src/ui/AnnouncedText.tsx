import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text, type TextProps } from './Text';

/** Text that screen readers speak when it appears or changes. React Native's `Text` ignores `aria-live`. */
export function AnnouncedText({ children, ...textProps }: TextProps & { children: string }): ReactElement {
  const isFocused = useIsFocused();
  // A covered screen stays mounted, and shows the same offline banner.
  const announceMessage = useEffectEvent((message: string) => {
    if (isFocused) AccessibilityInfo.announceForAccessibility(message);
  });
  useEffect(() => announceMessage(children), [children]);

  return <Text {...textProps}>{children}</Text>;
}

import HapticFeedback from 'react-native-haptic-feedback';

import type { HapticKind, Haptics } from '../services';

const FEEDBACK_TYPES = {
  longPress: 'impactMedium',
  selection: 'selection',
  success: 'notificationSuccess',
} as const satisfies Record<HapticKind, string>;

export const deviceHaptics: Haptics = {
  trigger: (kind) => HapticFeedback.trigger(FEEDBACK_TYPES[kind]),
};

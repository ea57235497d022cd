import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, MIN_TOUCH_SIZE } from '../../../theme';
import { Icon, Touchable } from '../../../ui';

/** The WCAG minimum. At `MIN_TOUCH_SIZE`, the two buttons would cover a third of the scroller. */
export const SCROLL_BUTTON_WIDTH = 24;
/** Lower than the bar, so that the opaque fill leaves the hairline below it visible. */
const SCROLL_BUTTON_HEIGHT = 32;
const VERTICAL_SLOP = (MIN_TOUCH_SIZE - SCROLL_BUTTON_HEIGHT) / 2;

const EDGE_ICONS = { left: ChevronsLeft, right: ChevronsRight };

/** Covers one edge of `BarScroller`. */
export function ScrollButton({ edge, onPress }: { edge: 'left' | 'right'; onPress: () => void }): ReactElement {
  const { t } = useTranslation('chart');
  const styles = useStyles();

  return (
    <Touchable
      feedback="fade"
      aria-label={t(`scrollButtons.${edge}`)}
      hitSlop={{ top: VERTICAL_SLOP, bottom: VERTICAL_SLOP }}
      onPress={onPress}
      style={[styles.button, { [edge]: 0 }]}
    >
      <Icon icon={EDGE_ICONS[edge]} size={16} color="accent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    top: VERTICAL_SLOP,
    alignItems: 'center',
    justifyContent: 'center',
    width: SCROLL_BUTTON_WIDTH,
    height: SCROLL_BUTTON_HEIGHT,
    backgroundColor: colors.background,
  },
}));

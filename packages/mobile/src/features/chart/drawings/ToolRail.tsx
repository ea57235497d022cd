import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DRAWING_TYPES } from '@phin/core';

import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme';
import { Icon, IconButton, Touchable } from '../../../ui';
import { TOOL_ICONS } from './toolIcons';
import type { DrawingEditor } from './useDrawingEditor';

export const TOOL_RAIL_WIDTH = 52;
const SLIDE_DURATION_MS = 160;

interface ToolRailProps {
  editor: DrawingEditor;
  onClear: () => void;
}

/** Lies over the left edge of its parent, which must clip it. */
export function ToolRail({ editor, onClear }: ToolRailProps): ReactElement {
  const isOpen = editor.isRailOpen;
  const { t } = useTranslation('chart');
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOpen ? 0 : -TOOL_RAIL_WIDTH, { duration: SLIDE_DURATION_MS }) }],
  }));

  return (
    <>
      <Animated.View aria-hidden={!isOpen} style={[styles.rail, slideStyle]}>
        <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.tools}>
          {DRAWING_TYPES.map((tool) => {
            const isActive = editor.activeTool === tool;
            return (
              <IconButton
                key={tool}
                icon={TOOL_ICONS[tool]}
                label={t(`drawings.tools.${tool}.name`)}
                color={isActive ? 'accent' : 'text'}
                isSelected={isActive}
                onPress={() => editor.selectTool(isActive ? null : tool)}
              />
            );
          })}
          <View style={styles.separator} />
          <IconButton
            icon={Trash}
            label={t('drawings.clear')}
            isDisabled={editor.drawings.length === 0}
            onPress={onClear}
          />
        </ScrollView>
      </Animated.View>
      <Animated.View style={[styles.tabPosition, slideStyle]}>
        <Touchable
          feedback="fade"
          aria-label={t(isOpen ? 'drawings.hideTools' : 'drawings.showTools')}
          aria-expanded={isOpen}
          onPress={editor.toggleRail}
          style={styles.tabTarget}
        >
          <View style={styles.tab}>
            <Icon icon={isOpen ? ChevronLeft : Pencil} size={14} color="textPrimary" />
          </View>
        </Touchable>
      </Animated.View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: TOOL_RAIL_WIDTH,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tools: { alignItems: 'center', paddingVertical: SPACING.xs },
  separator: { width: 20, height: 1, marginVertical: SPACING.xs, backgroundColor: colors.selectedFill },
  // Below the legend and above the lower panes' titles, in both orientations.
  tabPosition: { position: 'absolute', top: '28%', left: TOOL_RAIL_WIDTH },
  tabTarget: { justifyContent: 'center', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 40,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.selectedFill,
    borderTopRightRadius: RADII.control,
    borderBottomRightRadius: RADII.control,
    backgroundColor: colors.floatingFill,
  },
}));

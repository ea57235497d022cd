import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import Sortable, { useCommonValuesContext } from 'react-native-sortables';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../ui';
import { ASSET_ROW_HEIGHT } from '../market';

interface DragHandleProps {
  /** Read by screen readers. */
  label: string;
  /** A screen reader's alternative to dragging. */
  onMove: (offset: -1 | 1) => void;
}

/** A grid rejects every touch until it has measured its rows and, 100 ms later, positioned them absolutely. */
function useIsGridReady(): boolean {
  const { usesAbsoluteLayout } = useCommonValuesContext();
  const [isReady, setIsReady] = useState(false);
  useAnimatedReaction(
    () => usesAbsoluteLayout.get(),
    (isPositioned) => {
      if (isPositioned) scheduleOnRN(setIsReady, true);
    },
  );
  return isReady;
}

/** The handle of a row in `Sortable.Grid`. Its icon appears when the grid accepts a drag. */
export function DragHandle({ label, onMove }: DragHandleProps): ReactElement {
  const { t } = useTranslation('watchlist');
  const isGridReady = useIsGridReady();

  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[
          { name: 'moveUp', label: t('moveUp') },
          { name: 'moveDown', label: t('moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
        style={styles.handle}
      >
        {isGridReady && <Icon icon={GripVertical} color="textSecondary" />}
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: { alignItems: 'center', justifyContent: 'center', width: 52, height: ASSET_ROW_HEIGHT },
});

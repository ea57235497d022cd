import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useAndroidBack } from '../useAndroidBack';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetProps } from './SheetPanel';

/**
 * A bottom sheet. Its content mounts on opening, outside the screen's React tree: it has the app's providers and
 * `useNavigation`, but not the screen's route or contexts. The sheet is hidden while another screen covers its own.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const isVisible = useIsFocused() && props.isOpen;
  // The last visible props stay on screen during the closing animation.
  const [visibleProps, setVisibleProps] = useState<SheetProps | null>(null);
  if (isVisible && visibleProps !== props) setVisibleProps(props);

  useAndroidBack(isVisible, props.onClose);

  // A layout effect runs before the content mounts, so it does not blur a field that has `autoFocus`.
  useLayoutEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isVisible]);

  if (!visibleProps) return null;
  return (
    <Overlay>
      <SheetPanel {...visibleProps} isOpen={isVisible} onHidden={() => setVisibleProps(null)} />
    </Overlay>
  );
}

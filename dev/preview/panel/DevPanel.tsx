import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { DeviceControls, type DeviceControlsProps } from './DeviceControls';
import { ServerControls } from './ServerControls';

import './panel.css';

/** The width from which preview.css makes room for the panel. */
const MIN_WINDOW_WIDTH = 820;

export function DevPanel(props: DeviceControlsProps): ReactElement | null {
  const { width } = useWindowDimensions();
  if (width < MIN_WINDOW_WIDTH) return null;
  return (
    <>
      <ServerControls />
      <DeviceControls {...props} />
    </>
  );
}

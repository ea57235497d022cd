import BellPlus from 'lucide-react-native/icons/bell-plus';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { memo, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { ChartLabels } from '../chartProps';
import { handleAlertPress } from '../interaction/tap';
import { getAlertButtonCenter, getLatestButtonCenter } from '../layout/buttons';
import type { PlotTheme } from '../theme';
import { PlotButton } from './PlotButton';
import type { ScrollAnimation } from './useScrollAnimation';
import { applyInput, type SharedChart } from './useSharedChart';

interface PlotButtonsProps {
  chart: SharedChart;
  scroll: ScrollAnimation;
  theme: PlotTheme;
  labels: ChartLabels;
  hasAlertButton: boolean;
}

function requestAlert(chart: SharedChart): void {
  'worklet';
  applyInput(chart, handleAlertPress, undefined);
}

export const PlotButtons = memo(function PlotButtons(props: PlotButtonsProps): ReactElement {
  const { chart, scroll, theme, labels, hasAlertButton } = props;
  const { frame } = chart;
  const latestButtonCenter = useDerivedValue(() => getLatestButtonCenter(frame.get()));
  const alertButtonCenter = useDerivedValue(() => getAlertButtonCenter(frame.get()));

  return (
    <>
      <PlotButton
        center={latestButtonCenter}
        icon={ChevronsRight}
        label={labels.scrollToLatest}
        theme={theme}
        onPress={() => scheduleOnUI(scroll.scrollToLatest)}
      />
      {hasAlertButton && (
        <PlotButton
          center={alertButtonCenter}
          icon={BellPlus}
          label={labels.createAlert}
          theme={theme}
          onPress={() => scheduleOnUI(requestAlert, chart)}
        />
      )}
    </>
  );
});

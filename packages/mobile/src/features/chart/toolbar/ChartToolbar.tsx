import ChartSpline from 'lucide-react-native/icons/chart-spline';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Layers from 'lucide-react-native/icons/layers';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { TIMEFRAMES, type Timeframe } from '@phin/core';

import { MIN_TOUCH_SIZE } from '../../../theme';
import { Divider } from '../../../ui';
import type { DrawingEditor } from '../drawings/useDrawingEditor';
import { BarButton } from './BarButton';
import { BarScroller } from './BarScroller';
import { SCROLL_BUTTON_WIDTH } from './ScrollButton';

const SHEET_BUTTONS = [
  { name: 'indicators', icon: ChartSpline },
  { name: 'compare', icon: GitCompareArrows },
  { name: 'layers', icon: Layers },
] as const;

export type ChartSheetName = (typeof SHEET_BUTTONS)[number]['name'];

/** The left scroll button may cover the 6 points of padding around the selected timeframe. */
const TIMEFRAME_INSET = SCROLL_BUTTON_WIDTH - 6;

interface ChartToolbarProps {
  timeframe: Timeframe;
  openSheetName: ChartSheetName | null;
  editor: DrawingEditor;
  onSelectTimeframe: (timeframe: Timeframe) => void;
  onOpenSheet: (name: ChartSheetName) => void;
}

export function ChartToolbar(props: ChartToolbarProps): ReactElement {
  const { timeframe, openSheetName, editor, onSelectTimeframe, onOpenSheet } = props;
  const { t } = useTranslation(['chart', 'common']);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  // A portrait bar shows half of its buttons: undo and redo while drawing, otherwise those from the timeframe on.
  const targetOffsets = {
    drawing: Infinity,
    timeframe: isLandscape ? 0 : TIMEFRAMES.indexOf(timeframe) * MIN_TOUCH_SIZE - TIMEFRAME_INSET,
  };
  const targetKey = editor.isRailOpen ? 'drawing' : 'timeframe';

  return (
    <BarScroller targetKey={targetKey} targetOffset={targetOffsets[targetKey]}>
      {TIMEFRAMES.map((option) => (
        <BarButton
          key={option}
          text={option}
          label={t(`timeframes.${option}`)}
          isSelected={option === timeframe}
          onPress={() => onSelectTimeframe(option)}
        />
      ))}
      <Divider isVertical />
      {SHEET_BUTTONS.map(({ name, icon }) => (
        <BarButton
          key={name}
          icon={icon}
          text={isLandscape ? t(`${name}.title`) : undefined}
          label={t(`${name}.title`)}
          isSelected={name === openSheetName}
          onPress={() => onOpenSheet(name)}
        />
      ))}
      <Divider isVertical />
      <BarButton icon={Undo} label={t('common:undo')} isDisabled={!editor.canUndo} onPress={editor.undo} />
      <BarButton icon={Redo} label={t('redo')} isDisabled={!editor.canRedo} onPress={editor.redo} />
    </BarScroller>
  );
}

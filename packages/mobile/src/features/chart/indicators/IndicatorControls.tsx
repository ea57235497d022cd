import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EMA_COLOR_NAMES, SMA_COLOR_NAMES } from '@phin/chart';
import { INITIAL_CHART_DEFAULTS, MOVING_AVERAGE_PERIOD_RANGE, RSI_PERIOD_RANGE, type ChartDefaults } from '@phin/core';

import { Divider, SwitchRow } from '../../../ui';
import { PeriodIndicatorRow } from './PeriodIndicatorRow';

const DEFAULT_EMA_PERIODS = [9, 21];

interface IndicatorControlsProps {
  settings: ChartDefaults;
  onChange: (changes: Partial<ChartDefaults>) => void;
}

export function IndicatorControls({ settings, onChange }: IndicatorControlsProps): ReactElement {
  const { t } = useTranslation('chart');
  return (
    <>
      <PeriodIndicatorRow
        name="MA"
        description={t('indicators.ma')}
        periods={settings.mas}
        defaultPeriods={INITIAL_CHART_DEFAULTS.mas}
        range={MOVING_AVERAGE_PERIOD_RANGE}
        colorNames={SMA_COLOR_NAMES}
        onChange={(mas) => onChange({ mas })}
      />
      <PeriodIndicatorRow
        name="EMA"
        description={t('indicators.ema')}
        periods={settings.emas}
        defaultPeriods={DEFAULT_EMA_PERIODS}
        range={MOVING_AVERAGE_PERIOD_RANGE}
        colorNames={EMA_COLOR_NAMES}
        onChange={(emas) => onChange({ emas })}
      />
      <SwitchRow
        title={t('indicators.bollingerTitle')}
        subtitle={t('indicators.bollinger')}
        value={settings.isBollingerVisible}
        onChange={(isBollingerVisible) => onChange({ isBollingerVisible })}
      />
      <Divider />
      <PeriodIndicatorRow
        name="RSI"
        description={t('indicators.rsi')}
        periods={settings.isRsiVisible ? [settings.rsiPeriod] : []}
        defaultPeriods={[settings.rsiPeriod]}
        range={RSI_PERIOD_RANGE}
        colorNames={['violet']}
        onChange={([period]) =>
          onChange({ isRsiVisible: period !== undefined, rsiPeriod: period ?? settings.rsiPeriod })
        }
      />
      <SwitchRow
        title="MACD"
        subtitle={t('indicators.macd')}
        value={settings.isMacdVisible}
        onChange={(isMacdVisible) => onChange({ isMacdVisible })}
      />
      <Divider />
      <SwitchRow
        title={t('indicators.logScaleTitle')}
        subtitle={t('indicators.logScale')}
        value={settings.isLogScale}
        onChange={(isLogScale) => onChange({ isLogScale })}
      />
    </>
  );
}

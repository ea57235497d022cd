import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SERIES_COLORS, type SeriesColorName } from '@phin/chart';

import { SPACING, useTheme } from '../../../theme';
import { AnnouncedText, SwitchRow, TextField } from '../../../ui';
import { SeriesSwatch } from '../SeriesSwatch';
import { isPeriodInvalid, parsePeriod, parsePeriods, type PeriodRange } from './periodInput';

interface PeriodIndicatorRowProps {
  name: string;
  description: string;
  /** Empty while the indicator is off. */
  periods: readonly number[];
  defaultPeriods: readonly number[];
  range: PeriodRange;
  /** One per line, and so per field. */
  colorNames: readonly SeriesColorName[];
  onChange: (periods: number[]) => void;
}

/** An indicator's switch and its period fields. A valid edit applies at once, so closing the sheet loses nothing. */
export function PeriodIndicatorRow(props: PeriodIndicatorRowProps): ReactElement {
  const { name, description, periods, defaultPeriods, range, colorNames, onChange } = props;
  const { t } = useTranslation('chart');
  const seriesColors = SERIES_COLORS[useTheme().scheme];
  // Keeps the fields on screen while they are emptied or hold an invalid period.
  const [editedTexts, setEditedTexts] = useState<string[] | null>(null);
  const [restorablePeriods, setRestorablePeriods] = useState(defaultPeriods);

  const isEnabled = periods.length > 0 || editedTexts !== null;
  const texts = editedTexts ?? colorNames.map((_, index) => String(periods[index] ?? ''));
  const hasInvalidText = texts.some((text) => isPeriodInvalid(text, range));

  function toggleIndicator(): void {
    if (periods.length > 0) setRestorablePeriods(periods);
    setEditedTexts(null);
    onChange(isEnabled ? [] : [...restorablePeriods]);
  }

  function changeText(fieldIndex: number, changedText: string): void {
    const nextTexts = texts.map((text, index) => (index === fieldIndex ? changedText : text));
    setEditedTexts(nextTexts);
    if (!isPeriodInvalid(changedText, range)) onChange(parsePeriods(nextTexts, range));
  }

  function renderField(text: string, index: number): ReactElement {
    const colorName = colorNames[periods.indexOf(parsePeriod(text, range) ?? NaN)];
    return (
      <TextField
        key={index}
        label={t('indicators.periodField', { name: texts.length > 1 ? `${name} ${index + 1}` : name })}
        isLabelHidden
        placeholder={t('indicators.periodPlaceholder')}
        value={text}
        onChangeText={(changedText) => changeText(index, changedText)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        trailing={colorName && <SeriesSwatch color={seriesColors[colorName]} />}
        style={styles.field}
      />
    );
  }

  return (
    <View>
      <SwitchRow title={name} subtitle={description} value={isEnabled} onChange={toggleIndicator} />
      {isEnabled && <View style={styles.fields}>{texts.map(renderField)}</View>}
      {hasInvalidText && (
        <AnnouncedText variant="secondary" color="down" role="alert" style={styles.error}>
          {t('indicators.invalidPeriod', { min: range.min, max: range.max })}
        </AnnouncedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  field: { width: '33.33%', paddingHorizontal: SPACING.xs },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});

import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getComparisonColor } from '@phin/chart';
import { getDisplaySymbol, MAX_COMPARE_SYMBOL_COUNT } from '@phin/core';

import { useTheme } from '../../../theme';
import { Banner, Button, Chip, ChipRow, PaddedView, Sheet, Text } from '../../../ui';
import { useAssetCatalog } from '../../market';
import { AssetPickerSheet } from '../../search/AssetPickerSheet';
import { ComparisonRow } from './ComparisonRow';
import type { Comparison } from './useComparisons';

const BENCHMARK_SYMBOLS = ['VNINDEX', 'VN30', 'GOLD-USD', 'BTC-USD'];

interface CompareSheetProps {
  isOpen: boolean;
  mainSymbol: string;
  comparisons: readonly Comparison[];
  onChange: (symbols: string[]) => void;
  onClose: () => void;
}

export function CompareSheet({ isOpen, mainSymbol, comparisons, onChange, onClose }: CompareSheetProps): ReactElement {
  const { t } = useTranslation('chart');
  const { scheme } = useTheme();
  const { assetBySymbol } = useAssetCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [validationError, setValidationError] = useState<'limit' | 'duplicate' | null>(null);
  if (!isOpen && validationError) setValidationError(null);

  const symbols = comparisons.map(({ symbol }) => symbol);
  const chartedSymbols = [mainSymbol, ...symbols];
  const isFull = symbols.length >= MAX_COMPARE_SYMBOL_COUNT;
  const suggestions = BENCHMARK_SYMBOLS.filter(
    (symbol) => assetBySymbol.has(symbol) && !chartedSymbols.includes(symbol),
  );

  function changeSymbols(nextSymbols: string[]): void {
    setValidationError(null);
    onChange(nextSymbols);
  }

  function addSymbol(symbol: string): void {
    if (isFull) setValidationError('limit');
    else if (chartedSymbols.includes(symbol)) setValidationError('duplicate');
    else changeSymbols([...symbols, symbol]);
  }

  function openPicker(): void {
    if (isFull) setValidationError('limit');
    else setIsPickerOpen(true);
  }

  return (
    <>
      <Sheet isOpen={isOpen && !isPickerOpen} onClose={onClose} title={t('compare.title')}>
        <PaddedView>
          <Text variant="label">
            {t('compare.description', { symbol: getDisplaySymbol(mainSymbol), max: MAX_COMPARE_SYMBOL_COUNT })}
          </Text>
        </PaddedView>
        {comparisons.map((comparison, index) => (
          <ComparisonRow
            key={comparison.symbol}
            comparison={comparison}
            color={getComparisonColor(scheme, index)}
            onRemove={() => changeSymbols(symbols.filter((symbol) => symbol !== comparison.symbol))}
          />
        ))}
        {!isFull && (
          <ChipRow>
            {suggestions.map((symbol) => (
              <Chip key={symbol} icon={Plus} label={getDisplaySymbol(symbol)} onPress={() => addSymbol(symbol)} />
            ))}
          </ChipRow>
        )}
        {validationError && (
          <Banner tone="warning" message={t(`compare.errors.${validationError}`, { max: MAX_COMPARE_SYMBOL_COUNT })} />
        )}
        <PaddedView>
          <Button variant="secondary" icon={Search} label={t('compare.add')} onPress={openPicker} />
        </PaddedView>
      </Sheet>
      <AssetPickerSheet
        isOpen={isPickerOpen}
        title={t('compare.add')}
        onSelect={addSymbol}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

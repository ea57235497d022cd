import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { SearchField, Sheet } from '../../ui';
import { AssetRow } from '../market';
import { SearchResults } from './SearchResults';

interface AssetPickerSheetProps {
  isOpen: boolean;
  title: string;
  /** Called after `onClose`. */
  onSelect: (symbol: string) => void;
  onClose: () => void;
}

/** Search in a sheet, for choosing one asset. */
export function AssetPickerSheet({ isOpen, title, onSelect, onClose }: AssetPickerSheetProps): ReactElement {
  const { t } = useTranslation('search');
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  if (!isOpen && text !== '') setText('');

  const renderRow = useCallback(
    (symbol: string) => (
      <AssetRow
        key={symbol}
        symbol={symbol}
        isCompact
        canOpenChart={false}
        onPress={() => {
          onClose();
          onSelect(symbol);
        }}
      />
    ),
    [onClose, onSelect],
  );

  const searchField = (
    <View style={styles.field}>
      <SearchField autoFocus value={text} onChangeText={setText} placeholder={t('placeholder')} />
    </View>
  );

  return (
    <Sheet isFullHeight isOpen={isOpen} onClose={onClose} title={title} header={searchField}>
      <SearchResults query={query} renderRow={renderRow} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});

import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplaySymbol } from '@phin/core';

import { Sheet } from '../../ui';
import { useSessionEnd } from '../account/useSessionEnd';
import { ListPicker } from './ListPicker';
import { listPickerSymbolAtom } from './useOpenListPicker';
import { useWatchlists } from './useWatchlists';

export function WatchlistHost(): ReactElement {
  const { t } = useTranslation('watchlist');
  const [symbol, setSymbol] = useAtom(listPickerSymbolAtom);
  const closePicker = (): void => setSymbol(null);

  // Loads the lists at sign-in, so that they are available offline before the tab has been opened.
  useWatchlists();
  useSessionEnd(closePicker);

  return (
    <Sheet
      isOpen={symbol !== null}
      onClose={closePicker}
      title={t('picker.title', { symbol: getDisplaySymbol(symbol ?? '') })}
    >
      {symbol !== null && <ListPicker key={symbol} symbol={symbol} onClose={closePicker} />}
    </Sheet>
  );
}

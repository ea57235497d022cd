import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Watchlist } from '@phin/core';

import { useRuntime } from '../../runtime';
import { ConfirmSheet, IconButton, ListRow, Sheet } from '../../ui';
import { useWatchlists } from './useWatchlists';
import { deleteWatchlist, moveWatchlistToFront, renameWatchlist } from './watchlistActions';
import { WatchlistNameForm } from './WatchlistNameForm';

export function WatchlistMenu({ watchlist: { id, name } }: { watchlist: Watchlist }): ReactElement {
  const { t } = useTranslation(['watchlist', 'common']);
  const runtime = useRuntime();
  const isFirst = useWatchlists().watchlists[0]?.id === id;
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function saveName(nextName: string): void {
    closeSheet();
    renameWatchlist(runtime, id, nextName);
  }

  function moveToFront(): void {
    closeSheet();
    moveWatchlistToFront(runtime, id);
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('menu.label')} onPress={() => setOpenSheet('menu')} />
      <Sheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={name}>
        <ListRow icon={Pencil} title={t('menu.rename')} onPress={() => setOpenSheet('rename')} />
        {!isFirst && (
          <ListRow icon={ArrowLeftToLine} title={t('menu.moveToFront')} trailing={null} onPress={moveToFront} />
        )}
        <ListRow icon={Trash2} title={t('menu.delete')} isDestructive onPress={() => setOpenSheet('delete')} />
      </Sheet>
      <Sheet isOpen={openSheet === 'rename'} onClose={closeSheet} title={t('menu.rename')}>
        <WatchlistNameForm watchlistId={id} initialName={name} submitLabel={t('common:save')} onSubmit={saveName} />
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('menu.deleteTitle', { name })}
        message={t('menu.deleteMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={() => deleteWatchlist(runtime, id)}
        isDestructive
      />
    </>
  );
}

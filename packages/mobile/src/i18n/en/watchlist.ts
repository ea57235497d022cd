import type { Translation } from '../translation';
import type { watchlist as source } from '../vi/watchlist';

export const watchlist: Translation<typeof source> = {
  addSymbol: 'Add asset',
  addToList: 'Add to “{{name}}”',
  addToWatchlist: 'Add {{symbol}} to watchlist',
  changeLists: 'Change lists for {{symbol}}',
  added: 'Added {{symbol}} to “{{name}}”',
  alreadyAdded: '{{symbol}} is already in “{{name}}”',
  remove: 'Remove',
  removeSymbol: 'Remove {{symbol}}',
  removed: 'Removed {{symbol}}',
  edit: 'Edit',
  editHint: 'Drag to reorder',
  reorderSymbol: 'Reorder {{symbol}}',
  moveUp: 'Move up',
  moveDown: 'Move down',
  newList: 'New list',
  create: 'Create list',
  symbolCount_one: '{{count}} asset',
  symbolCount_other: '{{count}} assets',
  listLimit: 'You already have {{limit}} lists. Delete one to create another.',
  symbolLimit: '“{{name}}” already has {{limit}} assets. Remove one or choose another list.',
  name: {
    label: 'List name',
    placeholder: 'For example, Banks',
    default: 'My watchlist',
    errors: {
      empty: 'Enter a name for the list.',
      tooLong: 'Use at most {{limit}} characters.',
      duplicate: 'You already have a list with this name.',
    },
  },
  picker: { title: 'Add {{symbol}} to a list', createAndAdd: 'Create and add' },
  menu: {
    label: 'List options',
    rename: 'Rename list',
    moveToFront: 'Move to front',
    delete: 'Delete list',
    deleteTitle: 'Delete “{{name}}”?',
    deleteMessage: 'The list is deleted on all your devices. Drawings and price alerts for its assets are kept.',
  },
  empty: {
    title: 'Add assets from Markets or Search',
    message: 'Tap the star beside an asset to follow it.',
    openMarkets: 'Open Markets',
    openSearch: 'Open Search',
  },
  guest: {
    title: 'Follow the assets you care about',
    message: 'Group stocks, crypto and commodities into your own lists, synced across your phones.',
  },
};

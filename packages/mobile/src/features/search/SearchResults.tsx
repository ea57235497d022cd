import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createSearchIndex, searchAssets, type Asset, type SearchIndex } from '@phin/core';

import { EmptyState, QueryState } from '../../ui';
import { useAssetCatalog } from '../market';
import { SearchSuggestions } from './SearchSuggestions';

const indexByAssetList = new WeakMap<readonly Asset[], SearchIndex>();

/** Builds the index once per asset list, however often Search is opened. */
function getSearchIndex(assets: readonly Asset[]): SearchIndex {
  const index = indexByAssetList.get(assets) ?? createSearchIndex(assets);
  indexByAssetList.set(assets, index);
  return index;
}

interface SearchResultsProps {
  /** Pass a deferred value with a stable `renderRow`, so that rendering rows never delays a keystroke. */
  query: string;
  renderRow: (symbol: string) => ReactElement;
}

export const SearchResults = memo(function SearchResults({ query, renderRow }: SearchResultsProps): ReactElement {
  const { t } = useTranslation('search');
  const catalog = useAssetCatalog();

  return (
    <QueryState query={catalog}>
      {(assets) => {
        if (query === '') return <SearchSuggestions renderRow={renderRow} />;
        const results = searchAssets(getSearchIndex(assets), query);
        if (results.length > 0) return results.map((asset) => renderRow(asset.symbol));
        return <EmptyState icon={SearchX} title={t('noResults.title', { query })} message={t('noResults.message')} />;
      }}
    </QueryState>
  );
});

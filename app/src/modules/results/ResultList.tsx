import type { SearchItem, SearchQuery } from '@naranhi/core/lib/contract/products';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useResults } from '../../services/search';
import { ListEnd } from './ListEnd';
import { NoMatches } from './NoMatches';
import { ResultRow } from './ResultRow';
import { ResultsHeader } from './ResultsHeader';

// By default the list would follow a row to its new place when the order changes.
const STAY_PUT = { disabled: true };

function idOf(item: SearchItem): string {
  return item.id;
}

interface ResultListProps {
  query: SearchQuery;
  isLookup: boolean;
  onEdit: () => void;
}

export function ResultList({ query, isLookup, onEdit }: ResultListProps): ReactElement {
  const results = useResults(query);
  const { count, hidden } = results;
  const renderItem = useCallback<ListRenderItem<SearchItem>>(
    ({ item }) => <ResultRow item={item} query={query} />,
    [query],
  );

  return (
    <FlashList
      testID="results"
      data={results.items}
      keyExtractor={idOf}
      renderItem={renderItem}
      maintainVisibleContentPosition={STAY_PUT}
      onEndReached={results.loadMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <ResultsHeader
          query={query}
          isLookup={isLookup}
          count={count}
          hidden={hidden}
          onEdit={onEdit}
        />
      }
      ListFooterComponent={
        count === 0 ? (
          <NoMatches hidden={hidden} isLookup={isLookup} onEdit={onEdit} />
        ) : (
          <ListEnd results={results} />
        )
      }
    />
  );
}

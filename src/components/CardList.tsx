import SearchX from 'lucide-react-native/icons/search-x';
import type { FC, ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import type { ApiFailure } from '../types/apiFailure';
import { LoadFailure } from './LoadFailure';
import { Button, CardPlaceholders, Message, useBodyScroll } from './ui';
import { usePullToRefresh } from './usePullToRefresh';

interface NoItemsProps {
  loading?: boolean;
  failure?: ApiFailure | null;
  /** A Message with the next step, for a list that has nothing at all. */
  empty: ReactElement;
  /** Give it while a search or a filter narrows the list. */
  onClearFilters?(): void;
  /** For pull-to-refresh and for Retry. */
  onRefresh(): unknown;
}

const NoItems: FC<NoItemsProps> = ({
  loading,
  failure,
  empty,
  onClearFilters,
  onRefresh,
}) => {
  if (loading) {
    return <CardPlaceholders />;
  }
  if (failure) {
    return <LoadFailure failure={failure} onRetry={onRefresh} />;
  }
  if (!onClearFilters) {
    return empty;
  }
  return (
    <Message
      icon={SearchX}
      tone="neutral"
      title="Nothing matches"
      text="Try something broader, or start again with the whole list."
    >
      <Button
        small
        look="tinted"
        title="Clear filters"
        onPress={onClearFilters}
      />
    </Message>
  );
};

type Props<Item> = NoItemsProps &
  Omit<FlatListProps<Item>, 'onRefresh'> & { ref?: Ref<FlatList<Item>> };

/** A virtualized list with its five states: loading, content, empty, no match and failure. */
export function CardList<Item extends { id: string }>({
  loading,
  failure,
  empty,
  onClearFilters,
  onRefresh,
  ...list
}: Props<Item>): ReactElement {
  return (
    <FlatList
      {...useBodyScroll()}
      keyExtractor={item => item.id}
      refreshControl={usePullToRefresh(onRefresh)}
      ListEmptyComponent={
        <NoItems
          loading={loading}
          failure={failure}
          empty={empty}
          onClearFilters={onClearFilters}
          onRefresh={onRefresh}
        />
      }
      {...list}
    />
  );
}

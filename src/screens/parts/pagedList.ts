import type { FlatListProps } from 'react-native';

import type { Listed } from '../../redux/ledgerQueries';

type Row = Listed<{ id: string }>;

interface PagedRead<T> {
  data?: { pages: T[][] };
  isError: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

/** The props that make a FlatList show a paged read. After a failed read it shows no rows rather than old totals. */
export function pagedList<T extends Row>(read: PagedRead<T>): Omit<FlatListProps<T>, 'renderItem'> {
  return {
    data: read.isError ? [] : (read.data?.pages.flat() ?? []),
    keyExtractor: ({ record }) => record.id,
    // Left out during a read, so that the list asks again afterwards and a request is never swallowed.
    onEndReached: read.hasNextPage && !read.isFetching ? () => read.fetchNextPage() : undefined,
    onEndReachedThreshold: 1,
    initialNumToRender: 6,
    windowSize: 3,
  };
}

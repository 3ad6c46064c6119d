import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { SqlExecutor } from '../database/Database';
import type { TableName } from '../database/TableName';
import { useSession } from '../session/useSession';

const PAGE_SIZE = 50;

export interface Page {
  limit: number;
  offset: number;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  tables: readonly TableName[];
  readPage: (database: SqlExecutor, page: Page) => Promise<Item[]>;
}

function flattenPages<Item>({ pages }: { pages: Item[][] }): Item[] {
  return pages.flat();
}

/** `items` is undefined until the first page loads. Pass `loadMore` to a list's `onEndReached`. */
export function usePagedQuery<Item>({ queryKey, tables, readPage }: PagedQueryOptions<Item>) {
  const { database } = useSession();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(database, { limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === PAGE_SIZE ? lastOffset + PAGE_SIZE : undefined,
    select: flattenPages<Item>,
    meta: { tables },
    placeholderData: keepPreviousData,
    throwOnError: true,
  });

  function loadMore(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }
  return { items: data, loadMore };
}

import { useMemo } from "react";
import { FlatList } from "react-native";
import EmptyState from "../EmptyState";
import LoadState from "../LoadState";

/** Room for the tab bar, which floats over the end of the list. */
const TAB_BAR_CLEARANCE = 96;

/** A list over an RTK infinite query whose pages have `rows`. `empty` holds the props of its EmptyState. */
const PagedList = ({ query, empty, ...listProps }) => {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const rows = useMemo(() => currentData?.pages.flatMap((page) => page.rows), [currentData]);

  const pending = <LoadState error={error} onRetry={refetch} />;
  if (!rows) return pending;
  if (rows.length === 0) return <EmptyState {...empty} />;

  return (
    <FlatList
      data={rows}
      windowSize={7}
      // Absent during a refresh, which would swallow the request; the list calls it again once it is back.
      onEndReached={hasNextPage && !isFetching && !error ? () => fetchNextPage() : undefined}
      onEndReachedThreshold={1}
      ListFooterComponent={error || hasNextPage ? pending : null}
      contentContainerStyle={{ paddingBottom: TAB_BAR_CLEARANCE }}
      {...listProps}
    />
  );
};

export default PagedList;

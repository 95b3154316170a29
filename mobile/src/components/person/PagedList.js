import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import { useEffect, useMemo, useState } from "react";
import { FlatList } from "react-native";
import EmptyState from "../EmptyState";
import LoadState from "../LoadState";

/** A list over an RTK infinite query whose pages have `rows`. `empty` holds the props of its EmptyState. */
const PagedList = ({ query, empty, ...listProps }) => {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const tabBarHeight = useBottomTabBarHeight();
  const rows = useMemo(() => currentData?.pages.flatMap((page) => page.rows), [currentData]);

  // The list reports its end only once, and a request made during a refresh would be dropped.
  const pageCount = currentData?.pages.length ?? 0;
  const [wantedPages, setWantedPages] = useState(1);
  const needsPage = hasNextPage && pageCount < wantedPages && !isFetching && !error;
  useEffect(() => {
    if (needsPage) fetchNextPage();
  }, [needsPage, pageCount, fetchNextPage]);

  const pending = <LoadState error={error} onRetry={refetch} />;
  if (!rows) return pending;
  if (rows.length === 0) return <EmptyState {...empty} />;

  return (
    <FlatList
      data={rows}
      windowSize={7}
      onEndReached={() => setWantedPages(pageCount + 1)}
      onEndReachedThreshold={1}
      ListFooterComponent={error || hasNextPage ? pending : null}
      contentContainerStyle={{ paddingBottom: tabBarHeight + 16 }}
      {...listProps}
    />
  );
};

export default PagedList;

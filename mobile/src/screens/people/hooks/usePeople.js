import { useEffect, useMemo, useState } from "react";
import { useListPeopleInfiniteQuery } from "../../../redux/endpoints/peopleEndpoints";

/** The rows for a view, `{ scope, filters, search }`. The last view's rows stay until the new ones are read. */
export const usePeople = (view) => {
  const { data, currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useListPeopleInfiniteQuery(view);

  // A sync can move a person between the reads of two pages.
  const rows = useMemo(
    () =>
      data && [
        ...new Map(data.pages.flatMap((page) => page.rows).map((row) => [row.personId, row])).values(),
      ],
    [data],
  );

  // Asking for a page during a refetch is ignored, and a sync refetches often, so the wish is kept.
  const [wish, setWish] = useState(null);
  const pageCount = currentData?.pages.length;
  const wantsMore = wish?.view === view && wish.pageCount === pageCount && hasNextPage && !error;
  useEffect(() => {
    if (wantsMore && !isFetching) fetchNextPage();
  }, [wantsMore, isFetching, fetchNextPage]);

  return {
    rows,
    isCurrent: Boolean(currentData),
    error,
    retry: refetch,
    hasMore: hasNextPage,
    loadMore: () => setWish({ view, pageCount }),
  };
};

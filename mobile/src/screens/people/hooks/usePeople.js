import { useDeferredValue, useEffect, useMemo, useState } from "react";
import { useListPeopleInfiniteQuery } from "../../../redux/endpoints/peopleEndpoints";

/** A sync can move a person between the reads of two pages. */
const eachPersonOnce = (pages) => [
  ...new Map(pages.flatMap((page) => page.rows).map((row) => [row.personId, row])).values(),
];

/** The rows for a view, `{ scope, filters, search }`. The last view's rows stay until the new ones are read. */
export const usePeople = (view) => {
  const { data, currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useListPeopleInfiniteQuery(view);

  // Deferred, so that replacing a screenful of rows is done in slices between taps.
  const shown = useDeferredValue(
    useMemo(
      () => ({ rows: data && eachPersonOnce(data.pages), isCurrent: Boolean(currentData) }),
      [data, currentData],
    ),
  );

  // Asking for a page during a refetch is ignored, and a sync refetches often, so the wish is kept.
  const [wish, setWish] = useState(null);
  const pageCount = currentData?.pages.length;
  const wantsMore = wish?.view === view && wish.pageCount === pageCount && hasNextPage && !error;
  useEffect(() => {
    if (wantsMore && !isFetching) fetchNextPage();
  }, [wantsMore, isFetching, fetchNextPage]);

  return {
    rows: shown.rows,
    isCurrent: shown.isCurrent && Boolean(currentData),
    error,
    retry: refetch,
    hasMore: hasNextPage,
    loadMore: () => setWish({ view, pageCount }),
  };
};

import { createApi } from "@reduxjs/toolkit/query/react";
import { describeError } from "../sync/errors";

/** An endpoint's `query` gives a function of the mail client. */
const callClient = async (call, { extra, signal }) => {
  try {
    return { data: (await call(extra.client, signal)) ?? null };
  } catch (error) {
    return { error: describeError(error) };
  }
};

export const mailApi = createApi({
  reducerPath: "mail",
  baseQuery: callClient,
  tagTypes: ["Mail", "Accounts", "Outbox"],
  // The default waits until no call is running, so one slow download would freeze every list.
  invalidationBehavior: "immediately",
  endpoints: () => ({}),
});

/** Reads again whatever has these tags, including reads under way, which invalidation alone passes over. */
export const refreshTags = (tags) => (dispatch, getState) => {
  const running = dispatch(mailApi.util.getRunningQueriesThunk());
  dispatch(mailApi.util.invalidateTags(tags));
  running.forEach(async (query) => {
    await query;
    const stale = mailApi.util.selectInvalidatedBy(getState(), tags);
    if (stale.some(({ queryCacheKey }) => queryCacheKey === query.queryCacheKey)) query.refetch();
  });
};

/** For an `infiniteQuery` over one of the client's paged calls. */
export const PAGED = { initialPageParam: null, getNextPageParam: (page) => page.next };

import { mailApi, PAGED } from "../mailApi";

export const { useListPeopleInfiniteQuery, useCountPeopleQuery } = mailApi.injectEndpoints({
  endpoints: (build) => ({
    listPeople: build.infiniteQuery({
      infiniteQueryOptions: PAGED,
      query:
        ({ queryArg, pageParam }) =>
        (client) =>
          client.people.list({ ...queryArg, cursor: pageParam }),
      providesTags: ["Mail"],
      // Coming back to a view starts at its first page, not with every page that was once scrolled through.
      keepUnusedDataFor: 0,
    }),
    countPeople: build.query({
      query: (scope) => (client) => client.people.count({ scope }),
      providesTags: ["Mail"],
    }),
  }),
});

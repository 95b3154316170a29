import { mailApi } from "../mailApi";

export const { useGetOutboxQuery, useRetrySendMutation, useDiscardDraftMutation } = mailApi.injectEndpoints({
  endpoints: (build) => ({
    getOutbox: build.query({ query: () => (client) => client.outbox.list(), providesTags: ["Outbox"] }),
    retrySend: build.mutation({ query: (id) => (client) => client.outbox.retry(id) }),
    discardDraft: build.mutation({ query: (id) => (client) => client.outbox.discard(id) }),
  }),
});

import { mailApi } from "../mailApi";

export const { useGetOutboxQuery, useOpenDraftMutation, useRetrySendMutation, useDiscardDraftMutation } =
  mailApi.injectEndpoints({
    endpoints: (build) => ({
      getOutbox: build.query({ query: () => (client) => client.outbox.list(), providesTags: ["Outbox"] }),
      openDraft: build.mutation({
        query:
          ({ outboxId, ...request }) =>
          (client) =>
            outboxId ? client.outbox.edit(outboxId) : client.outbox.compose(request),
      }),
      retrySend: build.mutation({ query: (id) => (client) => client.outbox.retry(id) }),
      discardDraft: build.mutation({ query: (id) => (client) => client.outbox.discard(id) }),
    }),
  });

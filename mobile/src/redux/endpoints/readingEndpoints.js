import { mailApi, PAGED } from "../mailApi";

const paged = (build, read) =>
  build.infiniteQuery({
    infiniteQueryOptions: PAGED,
    query:
      ({ queryArg, pageParam }) =>
      (client) =>
        read(client, { ...queryArg, cursor: pageParam }),
    providesTags: ["Mail"],
  });

export const {
  useGetPersonQuery,
  useGetPersonConversationsInfiniteQuery,
  useGetPersonAttachmentsInfiniteQuery,
  useGetConversationQuery,
  useGetMessageBodyQuery,
} = mailApi.injectEndpoints({
  endpoints: (build) => ({
    getPerson: build.query({ query: (arg) => (client) => client.people.get(arg), providesTags: ["Mail"] }),
    getPersonConversations: paged(build, (client, arg) => client.people.conversations(arg)),
    getPersonAttachments: paged(build, (client, arg) => client.people.attachments(arg)),
    getConversation: build.query({
      query: (arg) => (client) => client.conversations.get(arg),
      providesTags: ["Mail"],
      // The first answer decides which messages open and are marked read, so it must not be an old one.
      keepUnusedDataFor: 0,
    }),
    getMessageBody: build.query({ query: (messageId) => (client) => client.conversations.body(messageId) }),
  }),
});

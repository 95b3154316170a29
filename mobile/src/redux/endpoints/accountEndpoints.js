import { mailApi } from "../mailApi";

export const accountApi = mailApi.injectEndpoints({
  endpoints: (build) => ({
    getAccounts: build.query({
      query: () => (client) => client.accounts.list(),
      providesTags: ["Accounts"],
    }),
    discoverSettings: build.query({
      query: (email) => (client) => client.accounts.discover(email),
    }),
    saveAccount: build.mutation({
      query:
        ({ id, form, readOnly }) =>
        (client) =>
          id ? client.accounts.update(id, form, { readOnly }) : client.accounts.add(form, { readOnly }),
    }),
    trustCertificate: build.mutation({
      query:
        ({ id, certificate }) =>
        (client) =>
          client.accounts.trustCertificate(id, certificate),
    }),
    removeAccount: build.mutation({ query: (id) => (client) => client.accounts.remove(id) }),
    saveIdentity: build.mutation({ query: (form) => (client) => client.identities.save(form) }),
    testIdentity: build.mutation({ query: (form) => (client) => client.identities.test(form) }),
    removeIdentity: build.mutation({ query: (id) => (client) => client.identities.remove(id) }),
  }),
});

export const {
  useGetAccountsQuery,
  useDiscoverSettingsQuery,
  useSaveAccountMutation,
  useTrustCertificateMutation,
  useRemoveAccountMutation,
  useSaveIdentityMutation,
  useTestIdentityMutation,
  useRemoveIdentityMutation,
} = accountApi;

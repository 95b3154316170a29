import { mailApi } from "../mailApi";

export const { useTriageMutation, usePlanDeleteMutation } = mailApi.injectEndpoints({
  endpoints: (build) => ({
    triage: build.mutation({
      query:
        ({ target, action, folderId }) =>
        (client) =>
          client.triage.apply(target, action, { folderId }),
    }),
    // A mutation, so that the count is never a cached one.
    planDelete: build.mutation({ query: (target) => (client) => client.triage.planDelete(target) }),
  }),
});

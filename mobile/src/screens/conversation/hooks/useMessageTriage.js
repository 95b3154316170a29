import { useCallback } from "react";
import { useNotice } from "../../../hooks/useNotice";
import { useTriageMutation } from "../../../redux/endpoints/triageEndpoints";

/** Gives `apply(messages, action, { folderId, done })`, which shows `done`, or the error. */
export const useMessageTriage = (scope) => {
  const [triage] = useTriageMutation({ selectFromResult: () => ({}) });
  const notify = useNotice();

  return useCallback(
    async (messages, action, { folderId, done } = {}) => {
      const target = { messageIds: messages.map(({ id }) => id), scope };
      const { error } = await triage({ target, action, folderId });
      if (error || done) notify(error?.message ?? done);
    },
    [triage, notify, scope],
  );
};

import { useCallback, useEffect, useRef } from "react";
import { useDeleteMail } from "../../../hooks/useDeleteMail";
import { useNotice } from "../../../hooks/useNotice";
import { t } from "../../../i18n";
import { useTriageMutation } from "../../../redux/endpoints/triageEndpoints";

/** Gives `(personId, action)`, which acts on that person's mail within the view. It is stable, as rows are memoised. */
export const useRowActions = (view) => {
  const [triage] = useTriageMutation();
  const deleteMail = useDeleteMail();
  const notify = useNotice();
  const shownView = useRef(view);
  useEffect(() => {
    shownView.current = view;
  }, [view]);

  return useCallback(
    async (personId, action) => {
      const target = { personId, ...shownView.current };
      if (action === "delete") return deleteMail(target);
      const { data: count, error } = await triage({ target, action });
      if (error) notify(error.message);
      else if (action === "archive") notify(t("swipe.archived", { count }));
    },
    [triage, deleteMail, notify],
  );
};

import { useCallback } from "react";
import { t } from "../i18n";
import { usePlanDeleteMutation, useTriageMutation } from "../redux/endpoints/triageEndpoints";
import { useConfirm } from "./useConfirm";
import { useNotice } from "./useNotice";

/** Gives `async (target) => boolean`. It asks first when several messages would go, or any for good. */
export const useDeleteMail = () => {
  const [planDelete] = usePlanDeleteMutation();
  const [triage] = useTriageMutation();
  const confirm = useConfirm();
  const notify = useNotice();

  return useCallback(
    async (target) => {
      try {
        const { count, permanent } = await planDelete(target).unwrap();
        if (count === 0) return false;
        const question = {
          title: t(permanent ? "delete.permanentTitle" : "delete.title", { count }),
          body: t(permanent ? "delete.permanentBody" : "delete.body"),
          confirmLabel: t("common.delete"),
          destructive: true,
        };
        if ((count > 1 || permanent) && !(await confirm(question))) return false;
        await triage({ target, action: permanent ? "destroy" : "delete" }).unwrap();
        return true;
      } catch (error) {
        notify(error.message);
        return false;
      }
    },
    [planDelete, triage, confirm, notify],
  );
};

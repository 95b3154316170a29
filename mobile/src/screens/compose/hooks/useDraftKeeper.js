import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useMailClient } from "../../../hooks/useMailClient";
import { useNotice } from "../../../hooks/useNotice";
import { t } from "../../../i18n";
import { describeError } from "../../../sync/errors";
import { createDraftKeeper } from "../draftKeeper";

const AUTOSAVE_MS = 1000;

/** Saves the form as it changes, when the app leaves the foreground, and when the sheet goes away. */
export const useDraftKeeper = ({ draft, isStored, form }) => {
  const { outbox } = useMailClient();
  const notify = useNotice();
  const [keeper] = useState(() => createDraftKeeper({ outbox, draft, isStored, getValues: form.getValues }));

  useEffect(() => {
    const warn = (error) => notify(t("compose.draftFailed", { reason: describeError(error).message }));
    let timer = null;
    const save = () => {
      clearTimeout(timer);
      timer = null;
      keeper.save().catch(warn);
    };
    const changes = form.watch(() => {
      timer ??= setTimeout(save, AUTOSAVE_MS);
    });
    const appState = AppState.addEventListener("change", (state) => state === "active" || save());

    return () => {
      clearTimeout(timer);
      changes.unsubscribe();
      appState.remove();
      keeper.finish().then((isSaved) => isSaved && notify(t("compose.draftSaved")), warn);
    };
  }, [form, keeper, notify]);

  return keeper;
};

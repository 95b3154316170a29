import { useRef, useState } from "react";
import { useSelector } from "react-redux";
import { useConfirm } from "../../../hooks/useConfirm";
import { useNotice } from "../../../hooks/useNotice";
import { t } from "../../../i18n";
import { draftProblems } from "../../../mail/drafts";
import { pickFiles } from "../../../platform/filePicker";
import { selectIsOnline } from "../../../redux/slices/deviceSlice";
import { describeError } from "../../../sync/errors";

/** Send, Close and Attach. A failure leaves the sheet open with everything in it, and shows as `error`. */
export const useComposeActions = ({ form, keeper, onClose }) => {
  const confirm = useConfirm();
  const notify = useNotice();
  const isOnline = useSelector(selectIsOnline);
  const [error, setError] = useState(null);
  const [isCopying, setCopying] = useState(false);
  const running = useRef(new Set());

  /** A second tap while the first is at work does nothing. */
  const action = (name, work) => async () => {
    if (running.current.has(name)) return;
    running.current.add(name);
    setError(null);
    await work().catch((failure) => setError(describeError(failure)));
    running.current.delete(name);
  };

  const askAboutSubject = () =>
    confirm({
      title: t("compose.noSubjectTitle"),
      body: t("compose.noSubjectBody"),
      confirmLabel: t("compose.sendAnyway"),
    });

  const send = form.handleSubmit(async ({ subject }) => {
    if (!subject.trim() && !(await askAboutSubject())) return;
    await keeper.send();
    notify(t(isOnline ? "compose.sending" : "compose.queued"));
    onClose();
  });

  const close = async () => {
    if (await keeper.finish()) notify(t("compose.draftSaved"));
    onClose();
  };

  const attach = async () => {
    const picked = await pickFiles();
    const draft = keeper.current();
    const attachments = [...draft.attachments, ...picked.map(({ size }) => ({ sizeBytes: size }))];
    const problem = picked.length > 0 && draftProblems({ ...draft, attachments }).attachments;
    if (problem) return setError({ message: problem });

    const add = (file) => form.setValue("attachments", [...form.getValues("attachments"), file]);
    setCopying(true);
    return Promise.all(picked.map((file) => keeper.attach(file, add))).finally(() => setCopying(false));
  };

  return {
    error,
    isCopying,
    send: action("send", send),
    close: action("close", close),
    attach: action("attach", attach),
  };
};

import { useEffect } from "react";
import SheetFrame from "../../components/compose/SheetFrame";
import LoadState from "../../components/LoadState";
import { t } from "../../i18n";
import { useOpenDraftMutation } from "../../redux/endpoints/outboxEndpoints";
import ComposeForm from "./ComposeForm";

/** Writes one message. `request` is `{ outboxId }`, or the argument of the mail client's `outbox.compose`. */
const ComposeSheet = ({ request, inline, onHeight, onClose }) => {
  const [openDraft, { data: draft, error }] = useOpenDraftMutation();
  const { outboxId, mode, messageId, to, accountId } = request;
  useEffect(() => {
    openDraft({ outboxId, mode, messageId, to, accountId });
  }, [openDraft, outboxId, mode, messageId, to, accountId]);

  const frame = { title: t(outboxId ? "compose.edit" : `compose.${mode}`), inline, onHeight };
  if (draft)
    return <ComposeForm draft={draft} isStored={Boolean(outboxId)} frame={frame} onClose={onClose} />;

  // A reply or forward may have to wait for the original's text.
  return (
    <SheetFrame {...frame} onClose={onClose}>
      <LoadState error={error} onRetry={() => openDraft(request)} />
    </SheetFrame>
  );
};

export default ComposeSheet;

import { useEffect, useState } from "react";
import { useMailClient } from "../../hooks/useMailClient";
import { useNotice } from "../../hooks/useNotice";
import { describeError } from "../../sync/errors";
import ComposeForm from "./ComposeForm";

/** Writes one message. `request` is `{ outboxId }`, or the argument of the mail client's `outbox.compose`. */
const ComposeSheet = ({ request, inline, onHeight, onClose }) => {
  const client = useMailClient();
  const notify = useNotice();
  const [draft, setDraft] = useState(null);
  // A sheet serves the request that opened it, however often its parent renders.
  const [load] = useState(() => () => {
    const loading = request.outboxId ? client.outbox.edit(request.outboxId) : client.outbox.compose(request);
    loading.then(setDraft, (error) => {
      notify(describeError(error).message);
      onClose();
    });
  });
  useEffect(load, [load]);

  return (
    draft && (
      <ComposeForm
        draft={draft}
        mode={request.outboxId ? "edit" : request.mode}
        inline={inline}
        onHeight={onHeight}
        onClose={onClose}
      />
    )
  );
};

export default ComposeSheet;

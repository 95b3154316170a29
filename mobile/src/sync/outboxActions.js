import { listAccounts } from "../db/accounts.js";
import { getIdentity } from "../db/identities.js";
import { deleteEntry, getEntry, insertEntry, listEntries, updateEntry } from "../db/outbox.js";
import { draftProblems } from "../mail/drafts.js";
import { defaultSender, listSenders } from "./composing.js";
import { MailError } from "./errors.js";
import { fileKeys } from "./fileKeys.js";
import { isListed } from "./sendQueue.js";

const ON_ITS_WAY = ["sending", "sent"];
// After these the backend answers the old id in the same way for ever, and the user has been told so.
const NEEDS_NEW_ID = ["maybe_sent", "sent_before_edit"];

/** What the user does to drafts and to mail that waits. */
export const createOutboxActions = ({ store, files, notifier, clock, newId }, queue) => {
  const change = async (job) => {
    const result = await store.write(job);
    notifier.now("Outbox");
    return result;
  };

  const takeBack = async (db, id) => {
    const entry = await getEntry(db, id);
    if (ON_ITS_WAY.includes(entry?.state)) throw new MailError("already_sending");
    return entry;
  };

  const restarted = (entry, state) => ({
    state,
    sendId: !entry || NEEDS_NEW_ID.includes(entry.error?.code) ? newId() : entry.sendId,
    attempts: 0,
    dueAt: 0,
    error: null,
    refused: [],
    filed: false,
    updatedAt: clock.now(),
  });

  const put = async (db, entry, draft, state) => {
    const identity = await getIdentity(db, draft.identityId);
    const accountId = identity?.accountId ?? entry?.accountId ?? (await listAccounts(db))[0]?.id;
    const edited = JSON.stringify(entry?.draft) !== JSON.stringify(draft);
    const record = {
      ...restarted(entry, state),
      accountId,
      draft,
      revision: (entry?.revision ?? 0) + Number(edited),
    };
    await (entry ? updateEntry(db, draft.id, record) : insertEntry(db, { id: draft.id, ...record }));
  };

  return {
    list: async () =>
      (await store.read(listEntries))
        .filter((entry) => isListed(entry, clock.now()))
        .map(({ draft, dueAt, filed, ...entry }) => ({ ...draft, ...entry })),

    save: (draft) =>
      change(async (db) => {
        const entry = await getEntry(db, draft.id);
        // A save that trails a send must not take the message back off the queue.
        if (!entry || ["draft", "failed"].includes(entry.state)) await put(db, entry, draft, "draft");
      }),

    send: async (draft) => {
      const [problem] = Object.entries(draftProblems(draft));
      if (problem) throw new MailError("invalid_draft", { field: problem[0], message: problem[1] });
      await change(async (db) => {
        if (!(await listSenders(db)).some(({ id }) => id === draft.identityId))
          throw new MailError("read_only_account");
        await put(db, await takeBack(db, draft.id), draft, "queued");
      });
      queue.run();
    },

    retry: async (id) => {
      await change(async (db) => {
        const entry = await takeBack(db, id);
        if (entry && entry.state !== "draft") await updateEntry(db, id, restarted(entry, "queued"));
      });
      queue.run();
    },

    edit: (id) =>
      change(async (db) => {
        const entry = await takeBack(db, id);
        if (!entry) throw new MailError("already_sending");
        if (entry.state === "queued") await updateEntry(db, id, { state: "draft" });
        const senders = await listSenders(db);
        const sender = senders.find((identity) => identity.id === entry.draft.identityId);
        return {
          ...entry.draft,
          identityId: (sender ?? defaultSender(senders, entry.accountId))?.id ?? null,
        };
      }),

    discard: async (id) => {
      const kept = await change(async (db) => {
        const entry = await getEntry(db, id);
        if (entry?.state === "sending") throw new MailError("already_sending");
        // Sent mail without a copy in Sent leaves the list, but stays until it has one.
        const unfiled = entry?.state === "sent" && !entry.filed;
        await (unfiled ? updateEntry(db, id, { refused: [], updatedAt: 0 }) : deleteEntry(db, id));
        return unfiled;
      });
      if (!kept) await files.remove(fileKeys.draft(id));
    },
  };
};

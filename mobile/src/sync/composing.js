import { listAccounts } from "../db/accounts.js";
import { loadContext } from "../db/context.js";
import { listIdentities } from "../db/identities.js";
import { readMessages } from "../db/messages.js";
import { attachmentsOf } from "../db/person.js";
import { forwardFields, replyFields, replyIdentity } from "../mail/replies.js";
import { oneLine } from "../mail/text.js";
import { syncDetailsOf } from "./detailSync.js";
import { MailError } from "./errors.js";
import { fileKeys } from "./fileKeys.js";

const BLANK = {
  to: "",
  cc: "",
  bcc: "",
  subject: "",
  bodyHtml: "",
  quoteHtml: "",
  inReplyTo: null,
  references: [],
  attachments: [],
};

/** The identities that can send: all of an account with SMTP, and any with a server of its own. */
export const listSenders = async (db) => {
  const canSend = new Set((await listAccounts(db)).filter((account) => account.canSend).map(({ id }) => id));
  return (await listIdentities(db)).filter(
    ({ accountId, smtpMode }) => canSend.has(accountId) || smtpMode === "custom",
  );
};

export const defaultSender = (senders, accountId) =>
  senders.find((sender) => sender.accountId === accountId) ?? senders[0];

/** Starts drafts, and takes files into them. */
export const createComposing = (services, content) => {
  const { store, files, sessions, newId } = services;

  const forward = async (message) => {
    const { id, accountId } = message;
    // Without its details, the message's attachments would be left behind unseen.
    await syncDetailsOf(
      { ...services, accountId, call: (...request) => sessions.call(accountId, ...request) },
      [id],
    );
    const attached = await store.read((db) => attachmentsOf(db, [id]));
    return {
      ...forwardFields(message, await content.body(id)),
      attachments: attached.map(({ date, direction, ...attachment }) => ({ id: newId(), ...attachment })),
    };
  };

  const reply = async (message, toAll) => {
    const ownAddresses = (await store.read(listIdentities)).map(({ email }) => email);
    const accountAddresses = (await store.read(loadContext)).ownAddresses(message.accountId);
    // A reply can be written offline, without the quote if the body was never opened.
    const body = await content.body(message.id).catch(() => null);
    return replyFields(message, body, [...ownAddresses, ...accountAddresses], toAll);
  };

  return {
    compose: async ({ mode = "new", messageId, to = "", accountId } = {}) => {
      const senders = await store.read(listSenders);
      if (mode === "new")
        return { ...BLANK, id: newId(), identityId: defaultSender(senders, accountId)?.id ?? null, to };

      const [message] = await store.read((db) => readMessages(db, "id = ?", [messageId]));
      if (!message) throw new MailError("message_missing");
      const own = senders.filter((sender) => sender.accountId === message.accountId);
      const identity = replyIdentity(message, own) ?? defaultSender(senders, message.accountId);
      const fields = await (mode === "forward" ? forward(message) : reply(message, mode === "replyAll"));
      return { ...BLANK, id: newId(), identityId: identity?.id ?? null, ...fields };
    },

    attach: async (draft, { uri, name, mimeType, size }) => {
      const id = newId();
      await files.keep(fileKeys.draftFile(draft.id, id), uri);
      return {
        id,
        fileName: oneLine(name) || "file",
        mimeType: mimeType || "application/octet-stream",
        sizeBytes: size ?? 0,
      };
    },
  };
};

import { createHostGuard } from "../../src/core/hostGuard.js";
import { createImapMailboxes } from "../../src/mailbox/imap/index.js";
import { readDetails } from "../../src/services/syncDetails.js";
import { syncFolder } from "../../src/services/syncFolder.js";

export const startMailboxes = () =>
  createImapMailboxes({ hostGuard: createHostGuard({ allowHosts: ["127.0.0.1"] }) });

/** The sync services on one mailbox, with the routes' defaults. */
export const reader = (mailbox) => {
  const sync = (query) => syncFolder(mailbox, { folder: "INBOX", sinceUid: 0, limit: 100, ...query });
  const place = async (folder = "INBOX") => ({
    folder,
    uidValidity: (await sync({ folder, limit: 0 })).uidValidity,
  });
  return {
    mailbox,
    sync,
    place,
    details: async (uids, folder) => readDetails(mailbox, { ...(await place(folder)), uids }),
    subjects: async (folder = "INBOX") =>
      (await sync({ folder })).messages.filter(({ deleted }) => !deleted).map(({ subject }) => subject),
    change: async (folder, uids, action, target) => {
      const changes = [{ ...(await place(folder)), uids, action, target }];
      return (await mailbox.applyChanges({ changes }))[0];
    },
  };
};

/** A message from its lines. Each character is one byte, so that "\xe4" can stand for itself. */
export const rawMail = (...lines) => Buffer.from(`${lines.flat().join("\r\n")}\r\n`, "latin1");

export const note = (subject) =>
  rawMail(
    "From: Ada <ada@one.test>",
    `Subject: ${subject}`,
    `Message-ID: <${subject}@one.test>`,
    "",
    "Hello.",
  );

/** Appends `count` messages with the subjects "1", "2" and so on. */
export const fill = async (user, count, folder = "INBOX") => {
  for (let number = 1; number <= count; number += 1) await user.append(folder, note(number));
};

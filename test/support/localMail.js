import { insertAccount } from "../../mobile/src/db/accounts.js";
import { addFolder, renumberFolder } from "../../mobile/src/db/folders.js";
import { listPeople } from "../../mobile/src/db/peopleList.js";
import { regroupStale } from "../../mobile/src/db/regroup.js";
import { openStore } from "../../mobile/src/db/store.js";
import { storeHeaders } from "../../mobile/src/db/storeHeaders.js";
import { openDatabase } from "../../tools/node/database.js";
import { readAllPages } from "../../tools/node/device.js";

export const ME = "me@mail.test";
export const DAY = 86_400_000;
export const NOON = Date.UTC(2026, 1, 10, 12);

const ACCOUNT = {
  ...{
    id: "a",
    email: ME,
    displayName: "Me",
    username: ME,
    trustedCertificates: [],
    canSend: false,
    createdAt: 0,
  },
  ...{ imapHost: "imap.test", imapPort: 993, imapSecurity: "ssl" },
};
export const ROLES = ["inbox", "sent", "archive", "other", "drafts", "spam", "trash"];

/** The device's database with one account, filled by hand with headers as `GET /sync` gives them. */
export const openLocalMail = async ({ allMail = false } = {}) => {
  const db = openDatabase(":memory:");
  await openStore(db);
  await insertAccount(db, ACCOUNT);
  const folders = {};
  for (const role of ROLES) {
    const { id } = await addFolder(db, "a", {
      path: role,
      name: role,
      role,
      holdsAll: allMail && role === "archive",
    });
    folders[role] = await renumberFolder(db, id, 1);
  }
  let uid = 0;
  const people = (input) => readAllPages((page) => listPeople(db, page), input);
  return {
    db,
    folders,
    people,
    scope: (role) => ({ accountId: "a", folderId: folders[role].id }),
    /** Each row as "name: number of messages". */
    rows: async (input) => (await people(input)).map(({ name, messages }) => `${name}: ${messages}`),
    add: (role, ...headers) =>
      storeHeaders(
        db,
        folders[role],
        headers.map((header) => {
          const arrivedAt = NOON + ++uid * 1000;
          return {
            uid,
            arrivedAt,
            messageId: `${uid}@id.test`,
            to: [[ME]],
            subject: `Note ${uid}`,
            ...header,
          };
        }),
      ),
    settle: async () => {
      while (await regroupStale(db, "a"));
    },
  };
};

import { listFolders, removeFolders } from "./folders.js";
import { markStale } from "./regroup.js";
import { insertRecord, updateRecord } from "./sql.js";

const readAccount = (row) => ({
  ...row,
  canSend: Boolean(row.canSend),
  trustedCertificates: JSON.parse(row.trustedCertificates),
  error: JSON.parse(row.error),
});

export const listAccounts = async (db) =>
  (await db.all("SELECT * FROM accounts ORDER BY rowid", [])).map(readAccount);

export const getAccount = async (db, id) => (await listAccounts(db)).find((account) => account.id === id);

export const insertAccount = (db, account) => insertRecord(db, "accounts", account);

export const updateAccount = (db, id, changes) => updateRecord(db, "accounts", id, changes);

/** Whose mail is "sent" depends on the account's addresses. */
export const markMailFromStale = (db, accountId, address) =>
  markStale(db, "accountId = ? AND envelope ->> '$.from[0]' = ?", [accountId, address]);

/** The mail leaves every scope at once. Its rows are deleted as the stale messages are regrouped. */
export const forgetMail = async (db, accountId) =>
  removeFolders(
    db,
    (await listFolders(db, accountId)).map(({ id }) => id),
  );

export const deleteAccount = async (db, id) => {
  await forgetMail(db, id);
  await db.run("DELETE FROM accounts WHERE id = ?", [id]);
};

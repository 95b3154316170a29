import { markMailFromStale } from "./accounts.js";
import { insertRecord, updateRecord } from "./sql.js";

export const listIdentities = async (db) =>
  (await db.all("SELECT * FROM identities ORDER BY isDefault DESC, rowid", [])).map((row) => ({
    ...row,
    isDefault: Boolean(row.isDefault),
    trustedCertificates: JSON.parse(row.trustedCertificates),
  }));

export const getIdentity = async (db, id) =>
  (await listIdentities(db)).find((identity) => identity.id === id);

/** An account keeps exactly one default: making another one the default is the only way to lose it. */
export const saveIdentity = async (db, identity) => {
  const { id, accountId, email } = identity;
  const before = await getIdentity(db, id);
  const record = { ...identity, isDefault: Boolean(identity.isDefault || before?.isDefault) };
  if (record.isDefault) await db.run("UPDATE identities SET isDefault = 0 WHERE accountId = ?", [accountId]);
  await (before ? updateRecord(db, "identities", id, record) : insertRecord(db, "identities", record));
  if (before?.email === email) return;
  await markMailFromStale(db, accountId, email);
  if (before) await markMailFromStale(db, accountId, before.email);
};

export const deleteIdentity = async (db, { id, accountId, email }) => {
  await db.run("DELETE FROM identities WHERE id = ?", [id]);
  await markMailFromStale(db, accountId, email);
};

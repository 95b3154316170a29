import { readRows } from "./sql.js";

/** What the grouping rules need besides a message: every folder by id, and each account's own addresses. */
export const loadContext = async (db) => {
  const folders = await readRows(db, "id, accountId, role, holdsAll", "FROM folders", []);
  const identities = await readRows(
    db,
    "accountId, email",
    "FROM (SELECT accountId, email FROM identities UNION SELECT id, email FROM accounts)",
    [],
  );
  const own = new Map();
  for (const [accountId, email] of identities)
    own.set(accountId, (own.get(accountId) ?? new Set()).add(email));
  return {
    folders: new Map(
      folders.map(([id, accountId, role, holdsAll]) => [id, { id, accountId, role, holdsAll }]),
    ),
    ownAddresses: (accountId) => own.get(accountId) ?? new Set(),
  };
};

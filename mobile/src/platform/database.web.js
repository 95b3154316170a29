import { t } from "../i18n";
import { openSqlite } from "./sqlite";

// After a reload, the page before may hold the lock for a moment longer.
const LOCK_WAIT_MS = 2000;

/** Resolves once this tab is the only one, and holds the lock until the tab closes. */
const becomeOnlyTab = () =>
  new Promise((resolve, reject) => {
    const hold = () => new Promise(() => resolve());
    navigator.locks
      .request("mail-database", { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, hold)
      .catch(() => reject(new Error(t("start.otherTab"))));
  });

/** The database lives in the origin's private file system, which needs a secure page and one tab. */
export const openDatabase = async () => {
  if (!window.isSecureContext) throw new Error(t("start.insecureOrigin"));
  await becomeOnlyTab();
  return openSqlite();
};

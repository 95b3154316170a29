import { MailError } from "../../mobile/src/sync/errors.js";
import { accountSettingsOf, isSameMailbox } from "../../mobile/src/sync/settings.js";

/** Throws the error that the app would show for the account, if there is one. */
export const assertSynced = async (client, id) => {
  const { error } = (await client.accounts.list()).find((account) => account.id === id);
  if (error) throw new MailError(error.code, error);
};

/**
 * Taps Connect, or connects a known account again, and watches the screens' own queries.
 * Gives the milliseconds until People has a first page, and until every header is grouped.
 */
export const timedConnect = async (client, form) => {
  const settings = accountSettingsOf(form);
  const known = (await client.accounts.list()).find((account) => isSameMailbox(account, settings));
  const options = { readOnly: !settings.smtpHost };
  const ms = {};
  const started = performance.now();
  const mark = (name) => (ms[name] ??= Math.round(performance.now() - started));

  let id = known?.id;
  if (known) await client.accounts.update(id, form, options);
  else id = await client.accounts.add(form, options);

  let unsubscribe;
  await new Promise((resolve, reject) => {
    const look = async (tags) => {
      if (ms.firstPeople === undefined && (await client.people.list()).rows.length) mark("firstPeople");
      if (!tags.includes("Accounts")) return;
      const { lastSyncAt, error } = (await client.accounts.list()).find((account) => account.id === id);
      if (error || lastSyncAt > (known?.lastSyncAt ?? 0)) resolve();
    };
    unsubscribe = client.subscribe((tags) => look(tags).catch(reject));
    look(["Accounts"]).catch(reject);
  }).finally(() => unsubscribe());
  mark("firstPeople");
  mark("allGrouped");
  await assertSynced(client, id);
  return { id, ms };
};

import { deleteIdentity, getIdentity, saveIdentity } from "../db/identities.js";
import { MailError } from "./errors.js";
import { secretKeys } from "./sessions.js";
import { identitySettingsOf, smtpServerFor } from "./settings.js";
import { regroupAllStale } from "./syncRound.js";

export const createIdentityActions = (services) => {
  const { store, backend, secrets, notifier, newId, inBackground } = services;

  const passwordFor = async ({ id, smtpPassword }) => {
    const password = smtpPassword || (id && (await secrets.get(secretKeys.smtpPassword(id))));
    if (!password)
      throw new MailError("bad_request", { field: "smtpPassword", message: "Enter the SMTP password" });
    return password;
  };

  const changed = (accountId) => {
    notifier.now("Accounts");
    inBackground(regroupAllStale(services, accountId));
  };

  return {
    test: async (form) =>
      backend.call("/connect/smtp", {
        body: smtpServerFor(identitySettingsOf(form), await passwordFor(form)),
      }),

    save: async (form) => {
      const { accountId, isDefault } = form;
      const identity = { id: form.id ?? newId(), accountId, isDefault, ...identitySettingsOf(form) };
      const key = secretKeys.smtpPassword(identity.id);
      await (identity.smtpMode === "custom"
        ? secrets.set(key, await passwordFor(form))
        : secrets.remove(key));
      await store.write((db) => saveIdentity(db, identity));
      changed(accountId);
      return identity.id;
    },

    remove: async (id) => {
      const identity = await store.read((db) => getIdentity(db, id));
      if (!identity) return;
      if (identity.isDefault)
        throw new MailError("bad_request", { message: "Make another identity the default first" });
      await secrets.remove(secretKeys.smtpPassword(id));
      await store.write((db) => deleteIdentity(db, identity));
      changed(identity.accountId);
    },
  };
};

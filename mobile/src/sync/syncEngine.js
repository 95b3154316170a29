import { listAccounts } from "../db/accounts.js";
import { createAccountSync } from "./accountSync.js";

/** One independent sync for each account, so that one's failure or slowness never holds up another. */
export const createSyncEngine = (services, { isOnline, onSynced }) => {
  const syncs = new Map();

  const forAccount = (accountId) => {
    if (!syncs.has(accountId)) {
      syncs.set(
        accountId,
        createAccountSync(services, accountId, { isOnline, onSynced: () => onSynced(accountId) }),
      );
    }
    return syncs.get(accountId);
  };

  const onEach = async (work) => {
    const accounts = await services.store.read(listAccounts);
    await Promise.all(accounts.map(({ id }) => work(forAccount(id))));
  };

  return {
    forAccount,
    syncAll: () => onEach((sync) => sync.sync()),
    replayAll: () => onEach((sync) => sync.replay()),
    wantDetails: (messageIds) => syncs.forEach((sync) => sync.wantDetails(messageIds)),
    idle: () => onEach((sync) => sync.idle()),

    /** Runs `work` while the account does not sync. Its next sync starts afresh. */
    paused: async (accountId, work) => {
      await forAccount(accountId).stop();
      try {
        return await work();
      } finally {
        syncs.delete(accountId);
      }
    },

    stop: () => Promise.all([...syncs.values()].map((sync) => sync.stop())),
  };
};

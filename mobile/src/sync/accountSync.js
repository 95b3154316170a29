import pLimit from "p-limit";
import { getAccount, updateAccount } from "../db/accounts.js";
import { errorForFolders, retryDelayFor, statusFor } from "./accountStatus.js";
import { replayChanges } from "./changeReplay.js";
import { syncAllDetails, syncDetailsOf } from "./detailSync.js";
import { describeError } from "./errors.js";
import { createFolderGuard, runSyncRound } from "./syncRound.js";
import { createRepeater } from "./tasks.js";

/** Decides when one account syncs, and keeps its status. Nothing here rejects: a failure becomes the status. */
export const createAccountSync = (services, accountId, { isOnline, onSynced }) => {
  const { store, sessions, notifier, clock, pageSizes } = services;
  const stopper = new AbortController();
  const call = (path, options) => sessions.call(accountId, path, { ...options, signal: stopper.signal });
  const context = { ...services, accountId, call };
  const inTurn = pLimit(1);
  const live = { syncing: false, progress: null };
  const onScreen = new Set();
  const asked = new Set();
  let failures = 0;
  let retryTimer = null;
  let refusal = null;

  const record = async (error, changes) => {
    if (stopper.signal.aborted) return;
    failures = error ? failures + 1 : 0;
    clock.clearTimeout(retryTimer);
    const delay = error && retryDelayFor(error, failures);
    if (delay) retryTimer = clock.setTimeout(rounds.run, delay);
    const shown = error ?? refusal;
    refusal = null;
    await store.write((db) =>
      updateAccount(db, accountId, { status: statusFor(shown), error: shown, ...changes }),
    );
    notifier.now("Accounts");
  };

  const attempt = (job) =>
    createRepeater(async (run) => {
      try {
        if (stopper.signal.aborted || !isOnline()) return;
        const account = await store.read((db) => getAccount(db, accountId));
        // A wrong password is not tried again, or the provider may lock the account.
        if (account && account.status !== "authError") await job(run);
      } catch (error) {
        await record(describeError(error)).catch(() => {});
      }
    });

  const replay = async () => {
    const outcome = await replayChanges(context);
    if (outcome.refusal) {
      const { message, detail = message } = outcome.refusal;
      refusal = { code: "server_refused", message: "The server refused a change, so it was undone", detail };
    }
    return outcome;
  };

  const onProgress = ({ total, left }) => {
    const worthShowing = live.progress || left > pageSizes.first;
    live.progress = worthShowing ? { done: Math.max(total - left, 0), total } : null;
    if (worthShowing) notifier.soon("Accounts");
  };

  const rounds = attempt(async ({ isSuperseded }) => {
    live.syncing = true;
    notifier.now("Accounts");
    let round;
    try {
      round = await runSyncRound(context, { inTurn, replay, isSuperseded, onProgress });
    } finally {
      if (!isSuperseded() || !round) Object.assign(live, { syncing: false, progress: null });
    }
    if (round.handedOn) rounds.run();
    if (isSuperseded()) return;
    await record(errorForFolders(round.failures), { lastSyncAt: clock.now() });
    notifier.now("Mail");
    asked.clear();
    allDetails.run();
    onSynced();
  });

  const replays = attempt(async () => {
    const { moved } = await inTurn(replay);
    if (moved || refusal) rounds.run();
  });

  const allDetails = attempt(async ({ isSuperseded }) => {
    await syncAllDetails(context, {
      guard: createFolderGuard().guard,
      shouldStop: () => isSuperseded() || live.syncing,
    });
    await store.flush();
  });

  const visibleDetails = attempt(async () => {
    const ids = [...onScreen];
    onScreen.clear();
    // The pass over all mail tries these again, and reports what is wrong.
    await syncDetailsOf(context, ids).catch(() => {});
  });

  const idle = async () => {
    const jobs = [rounds, replays, allDetails, visibleDetails];
    for (let busy; (busy = jobs.find((job) => job.current()));) await busy.current();
  };

  return {
    live,
    idle,
    sync: rounds.run,
    replay: replays.run,
    wantDetails: (messageIds) => {
      for (const id of messageIds) if (!asked.has(id)) onScreen.add(id) && asked.add(id);
      if (onScreen.size) visibleDetails.run();
    },
    stop: async () => {
      stopper.abort();
      clock.clearTimeout(retryTimer);
      await idle();
    },
  };
};

import { deleteEntry, getEntry, listEntries, updateEntry } from "../db/outbox.js";
import { deliver } from "./delivery.js";
import { describeError, MailError } from "./errors.js";
import { fileKeys } from "./fileKeys.js";
import { createRepeater } from "./tasks.js";

const BACKOFF_MS = [10_000, 60_000, 300_000];
const REFILE_MS = 300_000;
const SHOWN_AS_SENT_MS = 60_000;
const WORTH_RETRYING = [
  "backend_unreachable",
  "host_unreachable",
  "timeout",
  "temporarily_refused",
  "mailbox_not_connected",
  "server_refused",
  "rate_limited",
  "internal",
];

export const isListed = ({ state, refused, updatedAt }, now) =>
  state !== "sent" || refused.length > 0 || now < updatedAt + SHOWN_AS_SENT_MS;

const hasWork = ({ state, filed }) => state === "queued" || (state === "sent" && !filed);

/** Sends queued mail, each account's in order, and retries with back-off. */
export const createSendQueue = (services, content, { isOnline, onFiled }) => {
  const { store, files, notifier, clock } = services;
  const stopper = new AbortController();
  const lanes = new Map();
  const started = new Set();
  let timer = null;

  const afterAnswer = (entry, { refused, filed, revision }) => {
    if (entry.state === "sent") return { filed, dueAt: clock.now() + REFILE_MS };
    if (revision !== entry.revision)
      return { state: "failed", error: new MailError("sent_before_edit").toJSON() };
    return { state: "sent", refused, filed, dueAt: 0, error: null, updatedAt: clock.now() };
  };

  const afterFailure = (entry, error) => {
    const passing = WORTH_RETRYING.includes(error.code);
    if (entry.state === "sent")
      return { dueAt: clock.now() + REFILE_MS, filed: error.code === "identity_missing" };
    if (passing && (!isOnline() || stopper.signal.aborted)) return { state: "queued" };
    const wait = passing && BACKOFF_MS[entry.attempts];
    const tried = { attempts: entry.attempts + 1, error };
    return wait ? { ...tried, state: "queued", dueAt: clock.now() + wait } : { ...tried, state: "failed" };
  };

  const attempt = async (id) => {
    const entry = await store.write(async (db) => {
      const found = await getEntry(db, id);
      if (!found || !hasWork(found) || found.dueAt > clock.now()) return null;
      if (found.state === "queued") await updateEntry(db, id, { state: "sending" });
      return found;
    });
    if (!entry) return;
    notifier.now("Outbox");
    // The send id must outlast a power cut, or the message could go out again under another.
    await store.flush();
    const changes = await deliver(services, content, entry, stopper.signal).then(
      (answer) => afterAnswer(entry, answer),
      (error) => afterFailure(entry, describeError(error)),
    );
    await store.write((db) => updateEntry(db, id, changes));
    notifier.now("Outbox");
    if (changes.filed) onFiled(entry.accountId);
  };

  const start = (id, lane) => {
    started.add(id);
    const release = () => started.delete(id) && lanes.delete(lane);
    // If the database fails, the entry waits for the next sync rather than being tried in a loop.
    lanes.set(
      lane,
      attempt(id).then(() => release() && void run(), release),
    );
  };

  const passes = createRepeater(async () => {
    const entries = stopper.signal.aborted ? [] : await store.read(listEntries).catch(() => []);
    const now = clock.now();
    const wakeTimes = [];
    for (const entry of entries.reverse()) {
      if (entry.state === "sent" && now < entry.updatedAt + SHOWN_AS_SENT_MS) {
        wakeTimes.push(entry.updatedAt + SHOWN_AS_SENT_MS);
      }
      if (hasWork(entry)) {
        // Filing a copy takes seconds, which the next send should not wait for.
        const lane = `${entry.accountId} ${entry.state}`;
        if (entry.dueAt > now) wakeTimes.push(entry.dueAt);
        else if (isOnline() && !lanes.has(lane) && !started.has(entry.id)) start(entry.id, lane);
      } else if (!isListed(entry, now)) {
        await files.remove(fileKeys.draft(entry.id));
        await store.write((db) => deleteEntry(db, entry.id));
        notifier.now("Outbox");
      }
    }
    clock.clearTimeout(timer);
    if (wakeTimes.length) timer = clock.setTimeout(run, Math.min(...wakeTimes) - now);
  });

  const run = () => passes.run().catch(() => {});

  const idle = async () => {
    while (passes.current() || lanes.size) await Promise.allSettled([passes.current(), ...lanes.values()]);
  };

  return {
    run,
    idle,

    /** The backend answers again, so mail that was waiting only for that need not sit out its back-off. */
    onReachable: async (accountId) => {
      for (const entry of await store.read(listEntries)) {
        const waited =
          entry.accountId === accountId &&
          entry.state === "queued" &&
          entry.error?.code === "backend_unreachable";
        if (waited && entry.attempts < BACKOFF_MS.length)
          await store.write((db) => updateEntry(db, entry.id, { dueAt: 0 }));
      }
      await run();
    },

    stop: async () => {
      stopper.abort();
      await idle();
      clock.clearTimeout(timer);
    },
  };
};

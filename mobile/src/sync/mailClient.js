import { LIMITS } from "../../../common/limits.js";
import { listAccounts } from "../db/accounts.js";
import { applyContacts } from "../db/contacts.js";
import { getConversation } from "../db/conversation.js";
import { requeueInterrupted } from "../db/outbox.js";
import { countPeople, listPeople } from "../db/peopleList.js";
import { getPerson, listAttachments, listConversations } from "../db/person.js";
import { openStore } from "../db/store.js";
import { applyTriage, planDelete } from "../db/triage.js";
import { createAccountActions } from "./accountActions.js";
import { createBackend } from "./backend.js";
import { createComposing } from "./composing.js";
import { createContent } from "./content.js";
import { createIdentityActions } from "./identityActions.js";
import { createNotifier } from "./notifier.js";
import { createOutboxActions } from "./outboxActions.js";
import { createSendQueue } from "./sendQueue.js";
import { createSessions } from "./sessions.js";
import { createSyncEngine } from "./syncEngine.js";
import { regroupAllStale } from "./syncRound.js";

const PAGE_SIZES = { first: 100, headers: 2000, details: 1000, limit: LIMITS.pageMessages };

const SYSTEM_CLOCK = {
  now: () => Date.now(),
  setTimeout: (callback, ms) => setTimeout(callback, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};

/** Everything that the screens can ask of the mail. `docs/architecture.md` describes the devices that it is handed. */
export const createMailClient = async ({
  database,
  fetch,
  apiUrl,
  secrets,
  files,
  newId,
  clock = SYSTEM_CLOCK,
  pageSizes,
}) => {
  const store = await openStore(database);
  await store.write(requeueInterrupted);

  // Work that nobody waits for. Each kind is taken up again later if it fails.
  const background = new Set();
  const inBackground = (work) => {
    const tracked = work.catch(() => {}).then(() => background.delete(tracked));
    background.add(tracked);
  };

  const notifier = createNotifier(clock);
  const backend = createBackend({ fetch, apiUrl });
  const services = { store, backend, secrets, files, newId, clock, notifier, inBackground };
  services.pageSizes = { ...PAGE_SIZES, ...pageSizes };
  services.sessions = createSessions(services);

  let online = true;
  const isOnline = () => online;
  const engine = createSyncEngine(services, {
    isOnline,
    onSynced: (id) => inBackground(queue.onReachable(id)),
  });
  const content = createContent(services, engine);
  const queue = createSendQueue(services, content, {
    isOnline,
    onFiled: (id) => engine.forAccount(id).sync(),
  });

  const regroupEverything = async () => {
    for (const { id } of [{ id: null }, ...(await store.read(listAccounts))])
      await regroupAllStale(services, id);
  };
  const syncNow = () => {
    queue.run();
    const syncing = engine.syncAll().catch(() => {});
    inBackground(syncing);
    return syncing;
  };
  const idle = async () => {
    do
      await Promise.all([...background, queue.idle()])
        .then(engine.idle)
        .then(queue.idle);
    while (background.size);
  };

  const reader =
    (query) =>
    (input = {}) =>
      store.read((db) => query(db, input));
  /** Rows that are on screen get their snippets and attachments ahead of the rest. */
  const withDetails =
    (query, idsOf = ({ rows }) => rows.map(({ messageId }) => messageId)) =>
    async (input) => {
      const result = await reader(query)(input);
      engine.wantDetails(idsOf(result));
      return result;
    };

  // Finishes the deletion of an account that the app was closed in the middle of.
  inBackground(regroupAllStale(services, null));

  return {
    subscribe: notifier.subscribe,
    accounts: createAccountActions(services, engine),
    identities: createIdentityActions(services),
    attachments: content.attachments,
    outbox: { ...createComposing(services, content), ...createOutboxActions(services, queue) },

    sync: {
      now: syncNow,
      idle,
      setOnline: (value) => {
        const returned = value && !online;
        online = value;
        if (returned) syncNow();
      },
    },

    people: {
      list: withDetails(listPeople),
      count: reader(countPeople),
      get: reader(getPerson),
      conversations: withDetails(listConversations),
      attachments: reader(listAttachments),
    },

    conversations: {
      get: withDetails(getConversation, ({ messages }) =>
        messages.slice(-PAGE_SIZES.first).map(({ id }) => id),
      ),
      body: content.body,
    },

    triage: {
      planDelete: reader(planDelete),
      apply: async (target, action, { folderId } = {}) => {
        const count = await store.write((db) => applyTriage(db, target, action, folderId));
        if (!count) return 0;
        notifier.now("Mail", "Accounts");
        inBackground(engine.replayAll());
        return count;
      },
    },

    contacts: {
      apply: async (contacts) => {
        if (!(await store.write((db) => applyContacts(db, contacts)))) return;
        await regroupEverything();
        notifier.now("Mail");
      },
    },

    close: async () => {
      online = false;
      await Promise.all([engine.stop(), queue.stop()]);
      await Promise.all(background);
      notifier.close();
    },
  };
};

import { packUids } from "../../common/uidSet.js";
import { quote, unquote } from "./wire.js";

export const [ALL, STARRED, TRASH, SPAM] = ["All Mail", "Starred", "Bin", "Spam"].map(
  (name) => `[Gmail]/${name}`,
);
const SHARED_FLAGS = ["\\Seen", "\\Flagged"];

export const isDiscard = (path) => path === TRASH || path === SPAM;

/** Every folder's `{ path, messages: [{ uid, id, flags }] }`. */
const readLabels = async ({ ask }) => {
  const folders = [];
  for (const line of (await ask('LIST "" *')).lines.filter((entry) =>
    /^\* LIST (?!.*\\Noselect)/i.test(entry),
  )) {
    const path = unquote(line.replace(/^.*? "\/" /, ""));
    await ask(`EXAMINE ${quote(path)}`);
    const rows = (await ask("UID FETCH 1:* (FLAGS X-GUID)")).lines.filter((row) => row.includes("X-GUID"));
    const messages = rows.map((row) => ({
      uid: Number(/[( ]UID (\d+)/.exec(row)[1]),
      id: /X-GUID ([^\s)]+)/.exec(row)[1],
      flags: SHARED_FLAGS.filter((flag) => row.includes(flag)),
    }));
    folders.push({ path, messages });
  }
  return folders;
};

/** A label is a copy in Dovecot. This brings the other copies in line with those in the folder just changed. */
export const reconcile = async ({ ask }, changedPath) => {
  const folders = await readLabels({ ask });
  const changed = folders.find(({ path }) => path.toUpperCase() === changedPath.toUpperCase());
  const truth = new Map(changed.messages.toReversed().map((message) => [message.id, message]));
  const apply = async (path, messages, ...commands) => {
    if (messages.length === 0) return;
    await ask(`SELECT ${quote(path)}`);
    const set = packUids(messages.map(({ uid }) => uid).sort((a, b) => a - b));
    for (const command of commands) await ask(`UID ${command.replace("#", set)}`);
  };

  for (const { path, messages } of folders) {
    const copies = messages.filter(({ id }) => truth.has(id));
    const belongs = (message) => {
      if (path === changed.path) return truth.get(message.id) === message;
      if (isDiscard(path) || isDiscard(changed.path)) return false;
      return path !== STARRED || truth.get(message.id).flags.includes("\\Flagged");
    };
    await apply(
      path,
      copies.filter((copy) => !belongs(copy)),
      "STORE # +FLAGS (\\Deleted)",
      "EXPUNGE #",
    );
    for (const flag of SHARED_FLAGS) {
      const differing = copies.filter(
        (copy) => copy.flags.includes(flag) !== truth.get(copy.id).flags.includes(flag),
      );
      await apply(
        path,
        differing.filter((copy) => !copy.flags.includes(flag)),
        `STORE # +FLAGS (${flag})`,
      );
      await apply(
        path,
        differing.filter((copy) => copy.flags.includes(flag)),
        `STORE # -FLAGS (${flag})`,
      );
    }
    if ((path === ALL || path === STARRED) && !isDiscard(changed.path)) {
      const held = new Set(copies.map(({ id }) => id));
      const lacking = [...truth.values()].filter(
        ({ id, flags }) => !held.has(id) && (path === ALL || flags.includes("\\Flagged")),
      );
      await apply(changed.path, lacking, `COPY # ${quote(path)}`);
    }
  }
};

/**
 * A conversation is a connected set of messages under two symmetric rules, so arrival order cannot matter:
 * one message cites an id that the other has or cites; or they share subject and participants within
 * 30 days and at least one of them cites nothing.
 */
import { hashText } from "./hash.js";
import { senderOf } from "./headers.js";
import { subjectRoot } from "./subjects.js";

export const SUBJECT_WINDOW_MS = 30 * 86_400_000;

const HAS_ID = 0;
const CITES_ID = 1;
const SUBJECT_ONLY = 2;
const SUBJECT_TOO = 3;

/** What a message can be joined by, as `{ key, kind, date }`. Only subject keys have a date. */
export const threadKeys = ({ envelope, subject, date }) => {
  const { messageId, inReplyTo, references, to = [], cc = [] } = envelope;
  const cited = new Set(references);
  if (inReplyTo) cited.add(inReplyTo);
  cited.delete(messageId);

  const keys = messageId ? [{ key: hashText(messageId), kind: HAS_ID, date: 0 }] : [];
  for (const id of cited) keys.push({ key: hashText(id), kind: CITES_ID, date: 0 });

  const root = subjectRoot(subject).toLowerCase();
  if (root) {
    const participants = new Set([senderOf(envelope), ...to, ...cc].map(([address]) => address));
    const key = hashText(`${root}\n${[...participants].sort().join("\n")}`);
    keys.push({ key, kind: cited.size ? SUBJECT_TOO : SUBJECT_ONLY, date });
  }
  return keys;
};

const joinToNearestUncited = (entries, join) => {
  let nearest;
  for (const entry of entries) {
    if (nearest && Math.abs(entry.date - nearest.date) <= SUBJECT_WINDOW_MS) join(entry.node, nearest.node);
    if (entry.kind === SUBJECT_ONLY) nearest = entry;
  }
};

/** Takes thread keys that each name a numeric `node`, and returns a function from a node to the lowest one of its conversation. */
export const joinThreads = (entries) => {
  const parents = new Map();
  const rootOf = (node) => {
    let root = node;
    while (parents.has(root)) root = parents.get(root);
    for (let step = node; step !== root;) {
      const parent = parents.get(step);
      parents.set(step, root);
      step = parent;
    }
    return root;
  };
  const join = (first, second) => {
    const [a, b] = [rootOf(first), rootOf(second)];
    if (a !== b) parents.set(Math.max(a, b), Math.min(a, b));
  };

  const groups = new Map();
  for (const entry of entries) {
    const group = groups.get(entry.key);
    if (group) group.push(entry);
    else groups.set(entry.key, [entry]);
  }
  for (const group of groups.values()) {
    if (group.length === 1) continue;
    if (group[0].kind >= SUBJECT_ONLY) {
      group.sort((a, b) => a.date - b.date);
      joinToNearestUncited(group, join);
      joinToNearestUncited(group.reverse(), join);
    } else if (group.some((entry) => entry.kind === CITES_ID)) {
      for (const entry of group) join(entry.node, group[0].node);
    }
  }
  return rootOf;
};

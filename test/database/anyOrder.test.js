import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { packUids } from "../../common/uidSet.js";
import { applyContacts } from "../../mobile/src/db/contacts.js";
import { chunksOf } from "../../mobile/src/db/sql.js";
import { applyTriage } from "../../mobile/src/db/triage.js";
import { applyWindows } from "../../mobile/src/db/windows.js";
import { DAY, ME, NOON, openLocalMail, ROLES } from "../support/localMail.js";
import { assertConsistent, pictureOf } from "../support/picture.js";

const OPTIONS = { seed: 11, numRuns: 120 };
const ADDRESSES = ["ada@one.test", "ADA@one.test", "bo@two.test", "cy@three.test", ME];

const party = fc.tuple(fc.constantFrom(...ADDRESSES), fc.constantFrom("", "A", "B", "C"));
const id = fc.nat(25).map((number) => `id${number}`);
const message = fc.record({
  from: fc.option(party, { nil: undefined, freq: 10 }),
  to: fc.array(party, { maxLength: 2 }),
  messageId: id,
  references: fc.oneof(fc.constant(undefined), fc.array(id, { maxLength: 2 })),
  subject: fc.constantFrom("Plan", "Re: Plan", "SV: plan", "Lunch", "", "Re:"),
  day: fc.nat(120),
  copies: fc.array(
    fc.record({ role: fc.constantFrom(...ROLES), read: fc.boolean(), starred: fc.boolean() }),
    {
      minLength: 1,
      maxLength: 2,
    },
  ),
});

/** A mailbox as a list of copies, each a header with its folder. */
const mailbox = fc.array(message, { minLength: 1, maxLength: 25, size: "max" }).map((messages) =>
  messages
    .flatMap(({ copies, day, ...header }, index) => {
      const sentAt = NOON + day * DAY + index * 1000;
      return copies.map((copy) => ({ ...header, ...copy, sentAt, arrivedAt: sentAt }));
    })
    .map((copy, index) => ({ ...copy, uid: index + 1 })),
);

const withShuffle = mailbox.chain((copies) =>
  fc.tuple(
    fc.constant(copies),
    fc.shuffledSubarray(copies, { minLength: copies.length }),
    fc.integer({ min: 1, max: 12 }),
  ),
);

const filled = async (copies, pageSize = copies.length) => {
  const mail = await openLocalMail();
  for (const page of chunksOf(copies, pageSize || 1)) {
    for (const role of new Set(page.map((copy) => copy.role)))
      await mail.add(role, ...page.filter((copy) => copy.role === role));
  }
  return mail;
};

const viewOf = async (mail) => {
  await assertConsistent(mail.db);
  const people = (await mail.people()).map(({ personId, messageId, ...row }) => row);
  return { ...(await pictureOf(mail.db)), people: people.sort((a, b) => (a.email < b.email ? -1 : 1)) };
};

/** The threading rules, restated pair by pair. */
const areJoined = (a, b) => {
  const cited = (one) => (one.references ?? []).filter((other) => other !== one.messageId);
  const cites = (one, other) =>
    cited(one).some((each) => each === other.messageId || cited(other).includes(each));
  const root = (one) => one.subject.replace(/^(re|sv): ?/i, "").toLowerCase();
  const parties = (one) =>
    [...new Set([one.from ?? [""], ...one.to].map(([address]) => address.toLowerCase()))].sort().join();
  const sameSubject =
    root(a) && root(a) === root(b) && parties(a) === parties(b) && Math.abs(a.sentAt - b.sentAt) <= 30 * DAY;
  return (
    a.sentAt === b.sentAt ||
    cites(a, b) ||
    cites(b, a) ||
    (sameSubject && !(cited(a).length && cited(b).length))
  );
};

test("any arrival order and page size give the same people and conversations", () =>
  fc.assert(
    fc.asyncProperty(withShuffle, async ([copies, shuffled, pageSize]) => {
      assert.deepEqual(await viewOf(await filled(shuffled, pageSize)), await viewOf(await filled(copies)));
    }),
    OPTIONS,
  ));

test("conversations are exactly the sets that the rules connect", () =>
  fc.assert(
    fc.asyncProperty(withShuffle, async ([copies, shuffled, pageSize]) => {
      const { db } = await filled(shuffled, pageSize);
      const stored = await db.all(
        "SELECT uid, conversationId FROM copies JOIN messages ON id = messageId ORDER BY uid",
      );
      for (const start of copies) {
        const reached = new Set([start]);
        for (const one of reached) for (const other of copies) if (areJoined(one, other)) reached.add(other);
        const together = stored.filter((row) => row.conversationId === stored[start.uid - 1].conversationId);
        assert.deepEqual(
          new Set(together.map(({ uid }) => uid)),
          new Set([...reached].map(({ uid }) => uid)),
        );
      }
    }),
    OPTIONS,
  ));

test("deletions and flag changes end where a fresh sync would", () =>
  fc.assert(
    fc.asyncProperty(
      withShuffle,
      fc.infiniteStream(fc.nat(3)),
      async ([copies, shuffled, pageSize], fates) => {
        const changes = [
          () => [],
          (copy) => copy,
          (copy) => ({ ...copy, read: !copy.read }),
          (copy) => ({ ...copy, starred: !copy.starred }),
        ];
        const later = copies.flatMap((copy) => changes[fates.next().value](copy));
        const mail = await filled(shuffled, pageSize);
        for (const role of ROLES) {
          const uids = (keep) =>
            packUids(later.filter((copy) => copy.role === role && keep(copy)).map(({ uid }) => uid));
          const window = {
            first: 1,
            last: 99,
            all: uids(Boolean),
            unread: uids(({ read }) => !read),
            starred: uids(({ starred }) => starred),
          };
          await applyWindows(mail.db, mail.folders[role].id, { windows: [window] });
        }
        await mail.settle();
        assert.deepEqual(await viewOf(mail), await viewOf(await filled(later)));
      },
    ),
    OPTIONS,
  ));

test("each row's counts equal a recount of the mailbox, under any filters", () =>
  fc.assert(
    fc.asyncProperty(
      mailbox,
      fc.record({ unread: fc.boolean(), starred: fc.boolean() }),
      async (copies, filters) => {
        const expected = {};
        for (const sentAt of new Set(copies.map((copy) => copy.sentAt))) {
          const all = copies.filter((copy) => copy.sentAt === sentAt);
          const shown = all.filter(({ role }) => !["spam", "trash", "drafts"].includes(role));
          const [unread, starred] = [shown.some((copy) => !copy.read), shown.some((copy) => copy.starred)];
          if (!shown.length || (filters.unread && !unread) || (filters.starred && !starred)) continue;
          const { from = [""], to } = all[0];
          const sent = from[0] === ME || all.some(({ role }) => role === "sent" || role === "drafts");
          for (const email of new Set(
            (sent && to.length ? to : [from]).map(([address]) => address.toLowerCase()),
          )) {
            expected[email] = [(expected[email]?.[0] ?? 0) + 1, (expected[email]?.[1] ?? 0) + Number(unread)];
          }
        }
        const rows = await (await filled(copies, 3)).people({ filters });
        assert.deepEqual(
          Object.fromEntries(rows.map(({ email, messages, unread }) => [email, [messages, unread]])),
          expected,
        );
        assert.ok(
          rows.every((row, index) => index === 0 || rows[index - 1].lastMessageAt >= row.lastMessageAt),
        );
      },
    ),
    OPTIONS,
  ));

test("stored counts survive any triage, and withdrawing contacts undoes every merge", () =>
  fc.assert(
    fc.asyncProperty(
      mailbox,
      fc.array(
        fc.tuple(
          fc.nat(),
          fc.constantFrom("read", "unread", "star", "unstar", "archive", "delete", "destroy"),
        ),
      ),
      fc.array(fc.array(fc.subarray(ADDRESSES), { maxLength: 3 }), { maxLength: 3 }),
      async (copies, actions, books) => {
        const mail = await filled(copies);
        for (const [pick, action] of actions) {
          const scope = action === "destroy" ? mail.scope("trash") : {};
          const rows = await mail.people({ scope });
          if (rows.length)
            await applyTriage(mail.db, { personId: rows[pick % rows.length].personId, scope }, action);
        }
        const before = await viewOf(mail);
        for (const book of [...books, []]) {
          await applyContacts(
            mail.db,
            book.map((emails, index) => ({ id: index, name: `Card ${index}`, emails })),
          );
          await mail.settle();
          await assertConsistent(mail.db);
        }
        assert.deepEqual(await viewOf(mail), before);
      },
    ),
    OPTIONS,
  ));

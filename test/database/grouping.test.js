import assert from "node:assert/strict";
import { test } from "node:test";
import { getConversation } from "../../mobile/src/db/conversation.js";
import { storeDetails } from "../../mobile/src/db/details.js";
import { saveIdentity } from "../../mobile/src/db/identities.js";
import { countPeople } from "../../mobile/src/db/peopleList.js";
import { getPerson, listAttachments, listConversations } from "../../mobile/src/db/person.js";
import { readAllPages } from "../../tools/node/device.js";
import { DAY, ME, NOON, openLocalMail } from "../support/localMail.js";

const ada = ["ada@one.test", "Ada Lind"];
const bo = ["bo@two.test", "Bo Ek"];
const pdf = { partId: "2", fileName: "a.pdf", mimeType: "application/pdf", sizeBytes: 9 };

test("case and spaces do not split a person, but dots and plus tags do", async () => {
  const mail = await openLocalMail();
  const senders = [" ADA@One.Test ", "ada@one.test", "a.da@one.test", "ada+x@one.test"];
  await mail.add("inbox", ...senders.map((address) => ({ from: [address] })), {});
  assert.deepEqual(await mail.rows(), [
    "Unknown sender: 1",
    "ada+x@one.test: 1",
    "a.da@one.test: 1",
    "ada@one.test: 2",
  ]);
});

test("sent mail goes under each To recipient, else Cc, else Bcc, else the user", async () => {
  const mail = await openLocalMail();
  const sent = (fields) => ({ from: ["unknown-alias@mail.test"], to: undefined, ...fields });
  await mail.add(
    "sent",
    sent({ to: [ada, bo], cc: [["cy@three.test"]] }),
    sent({ cc: [ada] }),
    sent({ bcc: [ada] }),
  );
  await mail.add("archive", sent({ from: [ME] }));
  assert.deepEqual(await mail.rows(), [`${ME}: 1`, "Ada Lind: 3", "Bo Ek: 1"]);
});

test("adding an alias regroups what was sent under it", async () => {
  const mail = await openLocalMail();
  await mail.add("archive", { from: ["shop@mail.test", "Shop"], to: [ada] });
  assert.deepEqual(await mail.rows(), ["Shop: 1"]);
  await saveIdentity(mail.db, { id: "i", accountId: "a", name: "Shop", email: "shop@mail.test" });
  await mail.settle();
  assert.deepEqual(await mail.rows(), ["Ada Lind: 1"]);
});

test("a row takes the latest name, unless three differ among its latest ten messages", async () => {
  const mail = await openLocalMail();
  const from = (...names) => names.map((name) => ({ from: [ada[0], name] }));
  const name = async () => (await mail.people())[0].name;
  await mail.add("inbox", ...from("Ada", "ADA", "'Ada Lind'", "ada@one.test", ""));
  assert.equal(await name(), "Ada Lind");
  await mail.add("spam", ...from("Prize Desk"));
  assert.equal(await name(), "Ada Lind");
  await mail.add("inbox", ...from("Kim"));
  assert.equal(await name(), ada[0]);
  await mail.add("inbox", ...from(...Array(12).fill("")));
  assert.equal(await name(), "Kim");
});

test("people who were only copied have no row, but open from the conversation", async () => {
  const mail = await openLocalMail();
  await mail.add("inbox", { from: ada, cc: [bo] });
  const [row, ...others] = await mail.people();
  assert.deepEqual(others, []);
  const { participants } = await getConversation(mail.db, row);
  assert.deepEqual(
    participants.map(({ name, isMe }) => [name, isMe]),
    [
      ["Ada Lind", false],
      [ME, true],
      ["Bo Ek", false],
    ],
  );
  assert.equal((await getPerson(mail.db, participants[2])).name, "Bo Ek");
  assert.equal((await listConversations(mail.db, participants[2])).rows.length, 1);
});

test("scopes: Spam, Trash and Drafts show only in their own folder", async () => {
  const mail = await openLocalMail();
  for (const role of ["inbox", "other", "spam", "trash"]) await mail.add(role, { from: ada });
  await mail.add("drafts", { from: [ME], to: [ada] });
  assert.deepEqual(await mail.rows(), ["Ada Lind: 2"]);
  assert.deepEqual(await countPeople(mail.db, {}), { people: 1, unread: 2 });
  assert.deepEqual(await mail.rows({ scope: { inboxes: true } }), ["Ada Lind: 1"]);
  assert.deepEqual(await mail.rows({ scope: mail.scope("spam") }), ["Ada Lind: 1"]);
  assert.deepEqual(await mail.rows({ scope: { accountId: "b" } }), []);
});

test("copies count once only if id, sender, date and subject all agree", async () => {
  const mail = await openLocalMail();
  const original = { from: ada, messageId: "same", sentAt: NOON, subject: "One" };
  await mail.add("inbox", original, { ...original, subject: "Two" }, { ...original, sentAt: NOON - DAY });
  await mail.add("archive", original, { ...original, from: bo });
  const noId = { ...original, from: ["cron@one.test"], messageId: undefined };
  await mail.add("inbox", noId, noId, { ...noId, serverId: "7" });
  await mail.add("archive", { ...noId, serverId: "7" });
  assert.deepEqual((await mail.rows()).sort(), ["Ada Lind: 3", "Bo Ek: 1", "cron@one.test: 3"]);
});

test("a draft that All Mail repeats stays a draft", async () => {
  const mail = await openLocalMail({ allMail: true });
  const draft = { from: [ME], to: [ada], messageId: "d", subject: "Unfinished" };
  await mail.add("archive", draft);
  await mail.add("drafts", draft);
  assert.deepEqual(await mail.rows(), []);
});

test("a message's time is its Date, unless that is missing or over a day after arrival", async () => {
  for (const [sentAt, expected] of [
    [NOON - DAY, NOON - DAY],
    [NOON + DAY, NOON + DAY],
    [NOON + DAY + 1000, NOON],
    [undefined, NOON],
  ]) {
    const mail = await openLocalMail();
    await mail.add("inbox", { from: ada, sentAt, arrivedAt: NOON });
    assert.equal((await mail.people())[0].lastMessageAt, expected);
  }
});

test("filters hold for one and the same message, which the row then shows", async () => {
  const mail = await openLocalMail();
  await mail.add(
    "inbox",
    { from: ada, read: true, subject: "File" },
    { from: ada },
    { from: bo, starred: true },
  );
  await storeDetails(
    mail.db,
    mail.folders.inbox.id,
    [1, 3].map((uid) => ({ uid, snippet: "", attachments: [pdf] })),
  );
  const subjects = async (filters) => (await mail.people({ filters })).map(({ subject }) => subject);
  assert.deepEqual(await subjects({ attachments: true }), ["Note 3", "File"]);
  assert.deepEqual(await subjects({ attachments: true, unread: true }), ["Note 3"]);
  assert.deepEqual(await subjects({ starred: true }), ["Note 3"]);
});

test("search ignores case and accents, needs every word, and takes its text literally", async () => {
  const mail = await openLocalMail();
  await mail.add(
    "inbox",
    { from: ["jb@one.test", "Jörg Bär"], subject: "Grüße [50%*]" },
    { from: bo, subject: "Привет" },
  );
  await storeDetails(mail.db, mail.folders.inbox.id, [{ uid: 2, snippet: "It’s the boat" }]);
  for (const search of ["JÖRG", "jorg  bar", "grusse", "jb@one", "[50%*]", "*"]) {
    assert.deepEqual(await mail.rows({ search }), ["Jörg Bär: 1"], search);
  }
  for (const search of ["привет", " it's BOAT "])
    assert.deepEqual(await mail.rows({ search }), ["Bo Ek: 1"], search);
  for (const search of ["jorg boat", "?", "_", "' OR 1=1 --"])
    assert.deepEqual(await mail.rows({ search }), [], search);
});

test("paging gives every person, conversation and attachment once, even with equal dates", async () => {
  const mail = await openLocalMail();
  const many = (make) => Array.from({ length: 95 }, (_, index) => ({ sentAt: NOON, ...make(index) }));
  await mail.add("inbox", ...many(() => ({ from: ada })));
  await storeDetails(
    mail.db,
    mail.folders.inbox.id,
    many((index) => ({ uid: index + 1, attachments: [pdf, pdf] })),
  );
  await mail.add("sent", {
    from: [ME],
    to: many((index) => ({ index })).map(({ index }) => [`p${index}@one.test`]),
  });
  const distinct = (rows, key) => [rows.length, new Set(rows.map((row) => row[key])).size];
  assert.deepEqual(distinct(await mail.people(), "email"), [96, 96]);
  assert.deepEqual(distinct(await mail.people({ search: "note" }), "email"), [96, 96]);
  const { personId } = (await mail.people({ search: "ada" }))[0];
  const all = (query) => readAllPages((page) => query(mail.db, page), { personId });
  assert.deepEqual(distinct(await all(listConversations), "conversationId"), [95, 95]);
  assert.deepEqual(distinct(await all(listAttachments), "messageId"), [190, 95]);
});

test("control characters and broken Unicode in a header do no harm", async () => {
  const mail = await openLocalMail();
  await mail.add("inbox", { from: ["a\ud800\0@one.test", "A\0da\r\n\u202eLind"], subject: "a\0b\ud800" });
  const [{ name, subject }] = await mail.people();
  assert.deepEqual([name, subject], ["A da Lind", "a b"]);
});

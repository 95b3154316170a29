import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { after, before, describe, it } from "node:test";
import { startTestBackend } from "../../../testkit/backend.js";
import { startDovecot } from "../../../testkit/dovecot.js";
import { makeMail, samplePdf, samplePng } from "../../../testkit/mail.js";
import { createStandIn } from "../../src/mailbox/memory/index.js";
import { fill, note, reader, startMailboxes } from "./support.js";

const logins = Array.from({ length: 20 }, (_, index) => ({
  email: `u${index}@sample.test`,
  password: "secret",
}));
const standIn = createStandIn({ accounts: logins });
const unusedLogins = [...logins];
const imap = startMailboxes();
let dovecot, backend;

before(async () => {
  [dovecot, backend] = await Promise.all([startDovecot(), startTestBackend({ sample: standIn })]);
});
after(async () => {
  imap.close();
  await backend.stop();
  await dovecot.stop();
});

const SERVERS = {
  "the stand-in": async () => {
    const login = unusedLogins.pop();
    const store = await standIn.store(login.email);
    const account = { ...standIn.settings, ...login, username: login.email };
    const user = { append: store.append.bind(store), renumber: store.renumber.bind(store) };
    return { user, account, open: standIn.open };
  },
  Dovecot: async () => {
    const user = await dovecot.addUser();
    const account = { ...user.account, smtpHost: "127.0.0.1", smtpPort: 1, smtpSecurity: "none" };
    return { user, account, open: imap.open };
  },
};

/** Calls the routes with a new session's token. */
const signIn = async (account) => {
  const headers = { "content-type": "application/json" };
  const call = async (path, body) => {
    const response = await fetch(backend.url + path, {
      method: body ? "POST" : "GET",
      headers,
      body: JSON.stringify(body),
    });
    return response.json();
  };
  headers.authorization = `Bearer ${(await call("/sessions", account)).token}`;
  const sync = (query) => call(`/sync?${new URLSearchParams({ folder: "INBOX", ...query })}`);
  return { call, sync };
};

const uidsOf = ({ messages }) => messages.map(({ uid }) => uid);

for (const [name, start] of Object.entries(SERVERS)) {
  const setUp = async () => {
    const server = await start();
    return { ...server, ...(await signIn(server.account)) };
  };

  describe(`the mailbox contract on ${name}`, () => {
    it("lists folders with their roles", async () => {
      const { folders } = await (await setUp()).call("/folders");
      assert.deepEqual(folders[0], { path: "INBOX", name: "Inbox", role: "inbox", holdsAll: false });
      assert.deepEqual(
        folders.map(({ role }) => role),
        ["inbox", "sent", "drafts", "archive", "spam", "trash"],
      );
    });

    it("gives a message's headers and flags", async () => {
      const { user, sync } = await setUp();
      const date = new Date("2026-02-10T09:00:00Z");
      const fields = { cc: "Bo <bo@two.test>", messageId: "<m@one.test>", inReplyTo: "<p@one.test>", date };
      const raw = await makeMail({ ...fields, references: "<o@one.test> <p@one.test>", subject: "Grüße" });
      await user.append("INBOX", raw, { flags: ["\\Flagged"], date: "2026-02-10T09:01:00Z" });
      const { total, reset, messages } = await sync();
      assert.deepEqual({ total, reset }, { total: 1, reset: false });
      assert.deepEqual(messages, [
        {
          ...{ uid: 1, arrivedAt: +date + 60_000, sentAt: +date, subject: "Grüße", starred: true },
          ...{ from: ["ada@one.test", "Ada Lind"], to: [["me@mail.test", ""]], cc: [["bo@two.test", "Bo"]] },
          ...{ messageId: "m@one.test", inReplyTo: "p@one.test", references: ["o@one.test", "p@one.test"] },
        },
      ]);
    });

    it("pages from the newest, and finds nothing above the last UID", async () => {
      const { user, sync } = await setUp();
      assert.deepEqual(uidsOf(await sync()), []);
      await fill(user, 12);
      assert.deepEqual(uidsOf(await sync({ limit: 3 })), [10, 11, 12]);
      assert.deepEqual(uidsOf(await sync({ beforeUid: 10, limit: 2 })), [8, 9]);
      assert.deepEqual(uidsOf(await sync({ sinceUid: 2, beforeUid: 7, limit: 3 })), [4, 5, 6]);
      assert.deepEqual(uidsOf(await sync({ sinceUid: 10 })), [11, 12]);
      assert.deepEqual(uidsOf(await sync({ sinceUid: 12 })), []);
      assert.deepEqual(uidsOf(await sync({ limit: 0 })), []);
    });

    it("reports changes against a state, and nothing when there are none", async () => {
      const { user, sync, call } = await setUp();
      await fill(user, 4);
      const { uidValidity, state, windows } = await sync({ state: "", limit: 0 });
      assert.deepEqual(windows, [
        { first: 1, last: 255, all: "1:4", unread: "1:4", starred: "" },
        { first: 256, last: 2 ** 32 - 1, all: "", unread: "", starred: "" },
      ]);
      const quiet = await sync({ uidValidity, state, sinceUid: 4 });
      assert.deepEqual(quiet, { uidValidity, reset: false, total: 4, windows: [], messages: [] });
      assert.deepEqual((await sync({ uidValidity, state, limit: 0, recheck: "2:2" })).windows, [windows[0]]);

      const change = (uids, action, target) => ({ folder: "INBOX", uidValidity, uids, action, target });
      const changes = [
        change([2, 1], "read"),
        change([2], "star"),
        change([3], "move", { role: "archive" }),
        change([4, 99], "delete"),
      ];
      const results = [{ ok: true }, { ok: true }, { ok: true, path: "Archive" }, { ok: true }];
      assert.deepEqual(await call("/flags", { changes }), { results });
      assert.deepEqual(await call("/flags", { changes }), { results });
      await user.append("INBOX", note("new"));

      const next = await sync({ uidValidity, state, sinceUid: 4 });
      assert.deepEqual(next.windows, [{ first: 1, last: 255, all: "1:2,5", unread: "5", starred: "2" }]);
      assert.deepEqual(uidsOf(next), [5]);
      assert.deepEqual(
        (await sync({ folder: "Archive" })).messages.map(({ subject }) => subject),
        ["3"],
      );
    });

    it("applies nothing to a renumbered folder, and keeps mail whose move fails", async () => {
      const { user, sync, call } = await setUp();
      await fill(user, 1);
      const old = (await sync()).uidValidity;
      await user.renumber("INBOX");
      const { uidValidity } = await sync();
      assert.deepEqual(await sync({ uidValidity: old, state: "" }), { uidValidity, reset: true });

      const changes = [
        { folder: "INBOX", uidValidity: old, uids: [1], action: "delete" },
        { folder: "INBOX", uidValidity, uids: [1], action: "move", target: { path: "Nowhere" } },
        { folder: "Nowhere", uidValidity, uids: [1], action: "read" },
      ];
      const { results } = await call("/flags", { changes });
      assert.deepEqual(
        results.map(({ error }) => error.code),
        ["folder_renumbered", "folder_missing", "folder_missing"],
      );
      assert.deepEqual(uidsOf(await sync()), [1]);
      const details = await call("/details", { folder: "INBOX", uidValidity: old, uids: [1] });
      assert.equal(details.error.code, "folder_renumbered");
    });

    it("gives snippets and attachments, and the files' bytes", async () => {
      const { user, sync, call, open, account } = await setUp();
      const files = [samplePng(), samplePdf(), randomBytes(6_500_000)];
      const attachments = ["a.png", "ü.pdf", "big.bin"].map((filename, index) => ({
        filename,
        content: files[index],
      }));
      await user.append(
        "INBOX",
        await makeMail({ text: "See\n these.", html: "<p>See these.</p>", attachments }),
      );
      const place = { folder: "INBOX", uidValidity: (await sync()).uidValidity };

      const { details } = await call("/details", { ...place, uids: [1, 7] });
      assert.deepEqual(
        details.map(({ uid, snippet }) => [uid, snippet]),
        [[1, "See these."]],
      );
      assert.deepEqual(
        details[0].attachments.map(({ fileName, mimeType }) => `${fileName} ${mimeType}`),
        ["a.png image/png", "ü.pdf application/pdf", "big.bin application/octet-stream"],
      );
      const mailbox = open(account);
      for (const [index, { partId, sizeBytes }] of details[0].attachments.entries()) {
        assert.ok((await buffer(await mailbox.openPart({ ...place, uid: 1, partId }))).equals(files[index]));
        assert.ok(Math.abs(sizeBytes - files[index].length) <= 3);
      }
      const { texts, htmls } = await mailbox.readParts({ ...place, uid: 1 });
      assert.deepEqual(
        [...texts, ...htmls].map(({ partId }) => partId),
        ["1.1", "1.2"],
      );
      await assert.rejects(mailbox.readParts({ ...place, uid: 7 }), { code: "message_missing" });
      await assert.rejects(mailbox.openPart({ ...place, uid: 1, partId: "9" }), { code: "message_missing" });
    });

    it("files sent mail as read, and finds it again", async () => {
      const { open, account } = await start();
      const { mailbox, sync } = reader(open(account));
      assert.equal(await mailbox.hasSent({ messageId: "<out@one.test>" }), false);
      await mailbox.appendSent({ raw: note("out") });
      assert.equal(await mailbox.hasSent({ messageId: "<out@one.test>" }), true);
      assert.equal((await sync({ folder: "Sent" })).messages[0].read, true);
    });

    it("refuses a wrong password, a missing folder and a malformed request", async () => {
      const { open, account, sync, call } = await setUp();
      await assert.rejects(open({ ...account, password: "wrong" }).verify({}), { code: "auth_failed" });
      assert.equal((await sync({ folder: 'No "such" folder*' })).error.code, "folder_missing");
      assert.equal((await sync({ folder: "INBOX\r\nA1 LOGOUT" })).error.field, "folder");
      assert.equal((await sync({ limit: 2501 })).error.field, "limit");
      assert.equal((await sync({ state: "", recheck: "1:*" })).error.field, "recheck");
      const move = { folder: "INBOX", uidValidity: 1, uids: [1], action: "move" };
      assert.equal((await call("/flags", { changes: [move] })).error.field, "changes.0.target");
      const uids = Array.from({ length: 5001 }, (_, index) => index + 1);
      assert.equal((await call("/details", { ...move, uids })).error.code, "too_large");
    });
  });
}

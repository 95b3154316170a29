import assert from "node:assert/strict";
import { buffer } from "node:stream/consumers";
import { after, before, describe, it } from "node:test";
import { elsewhere } from "../../../testkit/elsewhere.js";
import { unpackUids } from "../../../common/uidSet.js";
import { makeMail, samplePng } from "../../../testkit/mail.js";
import { SIMULATORS, startSimulator } from "../../../testkit/simulators/index.js";
import { fillMailbox } from "../../../tools/bench/fillMailbox.js";
import { fill, note, reader, startMailboxes } from "./support.js";

const SERVERS = [...["dovecot", ...SIMULATORS].map((name) => [name]), ["courier", { uidplus: false }]];
const COUNT = 60;
const numbers = (first, last) => unpackUids(`${first}:${last}`);
const uidsOf = ({ messages }) => messages.map(({ uid }) => uid);

for (const [name, options] of SERVERS) {
  describe(`on ${name}${options ? " without UIDPLUS" : ""}`, () => {
    const imap = startMailboxes();
    let server;
    before(async () => (server = await startSimulator(name, options)));
    after(async () => {
      imap.close();
      await server.stop();
    });
    const setUp = async (...args) => {
      const user = await server.addUser(...args);
      return { user, ...reader(imap.open(user.account)) };
    };

    it("logs in, whatever the password holds, and finds each folder's role", async () => {
      const { user, mailbox } = await setUp(undefined, 'pä"ss\\ {5} 密');
      await mailbox.verify();
      const roles = (await mailbox.listFolders()).map(({ role, path }) => [role, path]);
      assert.deepEqual(roles.sort(), Object.entries(user.folders).sort());
    });

    it("says that a wrong password is wrong", async () => {
      const { user } = await setUp();
      await assert.rejects(imap.open({ ...user.account, password: "wrong" }).verify(), {
        code: "auth_failed",
      });
    });

    it("lists the flags of a folder too large to scan", async () => {
      const { user, sync } = await setUp();
      fillMailbox(user, { seed: 1, count: 2100, others: [] });
      const { windows } = await sync({ state: "", limit: 0 });
      const listed = (field) => windows.flatMap((window) => unpackUids(window[field]));
      const [unread, starred] = await elsewhere(user, "INBOX", async (client) => {
        const rows = await client.fetchAll("1:*", { flags: true });
        const where = (test) => rows.filter(({ flags }) => test(flags)).map(({ uid }) => uid);
        return [where((flags) => !flags.has("\\Seen")), where((flags) => flags.has("\\Flagged"))];
      });
      assert.deepEqual(["all", "unread", "starred"].map(listed), [numbers(1, 2100), unread, starred]);
    });

    it("serves every message, and then what another client changed", async () => {
      const { user, sync, details } = await setUp();
      await fill(user, COUNT);
      assert.deepEqual(uidsOf(await sync({ limit: 40 })), numbers(21, COUNT));
      const { uidValidity, state, windows, total } = await sync({ state: "", limit: 0 });
      assert.deepEqual([total, windows[0].all], [COUNT, `1:${COUNT}`]);
      assert.deepEqual(uidsOf(await sync({ uidValidity, beforeUid: 51, limit: 50 })), numbers(1, 50));
      assert.deepEqual(uidsOf(await sync({ uidValidity, beforeUid: 51, limit: 2 })), [49, 50]);
      assert.deepEqual(uidsOf(await sync({ uidValidity, sinceUid: COUNT })), []);
      const snippets = (await details(numbers(1, COUNT))).map(({ snippet }) => snippet);
      assert.deepEqual(snippets, Array(COUNT).fill("Hello."));
      assert.deepEqual((await sync({ uidValidity, state, limit: 0 })).windows, []);

      await elsewhere(user, "INBOX", async (client) => {
        await client.messageFlagsAdd("1:3", ["\\Seen"], { uid: true });
        await client.messageFlagsAdd("2", ["\\Flagged"], { uid: true });
        await client.messageDelete("4", { uid: true });
        await client.messageFlagsAdd("5", ["\\Deleted"], { uid: true });
      });
      await user.append("INBOX", note("new"));
      assert.deepEqual(uidsOf(await sync({ uidValidity, sinceUid: COUNT, beforeUid: COUNT + 2 })), [
        COUNT + 1,
      ]);
      const next = await sync({ uidValidity, state, sinceUid: COUNT });
      assert.deepEqual(next.windows, [
        { first: 1, last: 255, all: "1:3,6:61", unread: "6:61", starred: "2" },
      ]);
      assert.deepEqual(uidsOf(next), [COUNT + 1]);
    });

    it("moves and deletes once, and spares mail that another client flagged", async () => {
      const { user, change, subjects } = await setUp();
      await fill(user, 40);
      await elsewhere(user, "INBOX", (client) => client.messageFlagsAdd("40", ["\\Deleted"], { uid: true }));
      for (let repeat = 0; repeat < 2; repeat += 1) {
        const moved = await change("INBOX", numbers(1, 30), "move", { role: "trash" });
        assert.deepEqual(moved, { ok: true, path: user.folders.trash });
        assert.deepEqual(await change(user.folders.trash, numbers(2, 30), "delete"), { ok: true });
      }
      assert.deepEqual(await subjects(), numbers(31, 39).map(String));
      assert.equal((await subjects(user.folders.trash)).length, 1);
      const flagged = await elsewhere(user, "INBOX", (client) =>
        client.search({ deleted: true }, { uid: true }),
      );
      assert.ok(flagged.includes(40));
    });

    it("streams a file, and files sent mail", async () => {
      const { user, mailbox, place } = await setUp();
      await user.append(
        "INBOX",
        await makeMail({ attachments: [{ filename: "a.png", content: samplePng() }] }),
      );
      const file = await mailbox.openPart({ ...(await place()), uid: 1, partId: "2" });
      assert.ok((await buffer(file)).equals(samplePng()));
      assert.equal(await mailbox.hasSent({ messageId: "out@one.test" }), false);
      await mailbox.appendSent({ raw: note("out") });
      assert.equal(await mailbox.hasSent({ messageId: "out@one.test" }), true);
    });

    if (name === "gmail") return;
    it("creates Sent, Archive and Trash where they do not exist", async () => {
      const { user, mailbox, change, subjects } = await setUp(undefined, undefined, { folders: [] });
      await fill(user, 2);
      await mailbox.appendSent({ raw: note("out") });
      await change("INBOX", [1], "move", { role: "archive" });
      await change("INBOX", [2], "move", { role: "trash" });
      const contents = {};
      for (const { role, path } of await mailbox.listFolders()) contents[role] = await subjects(path);
      assert.deepEqual(contents, { inbox: [], sent: ["out"], archive: ["1"], trash: ["2"] });
    });
  });
}

import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { elsewhere, onServer } from "../../testkit/elsewhere.js";
import { SIMULATORS } from "../../testkit/simulators/index.js";
import { noNetwork, startPhone } from "../support/phone.js";
import { assertConsistent } from "../support/picture.js";
import { receive, subjectsOnServer, useServers } from "../support/servers.js";

const [ADA, BO, CY] = ["ada@one.test", "bo@two.test", "cy@three.test"];

const withMail = async (t, servers, extra) => {
  const user = await servers.mail.addUser(undefined, undefined, extra);
  for (const [from, subject] of [
    [ADA, "A1"],
    [ADA, "A2"],
    [BO, "B1"],
    [CY, "C1"],
  ])
    await receive(user, from, subject);
  const phone = await startPhone(t, servers.backend);
  await phone.add(user.account);
  return { user, phone };
};

const flagged = async (user, folder, flag) =>
  (await onServer(user, folder)).filter(({ flags }) => flags.has(flag)).map(({ subject }) => subject);

const PROFILES = [["dovecot"], ...SIMULATORS.map((name) => [name]), ["courier", { uidplus: false }]];

for (const [name, options] of PROFILES) {
  describe(`triage on ${name}${options ? " without UIDPLUS" : ""}`, () => {
    const servers = useServers(name, options);

    test("read, star, archive, delete and delete for good reach the server, and touch nothing else", async (t) => {
      const { user, phone } = await withMail(t, servers);
      await receive(user, "x@one.test", "Flagged elsewhere", { flags: ["\\Deleted"] });
      await receive(user, "x@one.test", "Flagged in Trash", { folder: "trash", flags: ["\\Deleted"] });

      assert.equal(await phone.triage(ADA, "read"), 2);
      await phone.triage(CY, "star");
      await phone.triage(ADA, "archive");
      await phone.triage(BO, "delete");
      await phone.sync();
      assert.deepEqual(await subjectsOnServer(user, "inbox"), ["C1"]);
      assert.deepEqual(await flagged(user, "inbox", "\\Flagged"), ["C1"]);
      assert.deepEqual((await flagged(user, "archive", "\\Seen")).sort(), ["A1", "A2"]);
      assert.deepEqual(await subjectsOnServer(user, "trash"), ["B1"]);
      assert.equal((await phone.person(ADA)).messages, 2);
      assert.equal(await phone.person(BO), undefined);
      assert.deepEqual(
        (await phone.people({ scope: { inboxes: true } })).map(({ email }) => email),
        [CY],
      );

      const scope = await phone.folderScope("trash");
      const { personId } = await phone.person(BO, { scope });
      assert.deepEqual(await phone.client.triage.planDelete({ personId, scope }), {
        count: 1,
        permanent: true,
      });
      assert.equal(await phone.triage(ADA, "destroy"), 0);
      await phone.triage(BO, "destroy", { scope });
      await phone.sync();
      assert.deepEqual(await subjectsOnServer(user, "trash"), []);
      assert.deepEqual(await phone.people({ scope }), []);
      assert.ok((await flagged(user, "inbox", "\\Deleted")).includes("Flagged elsewhere"));
      assert.ok((await flagged(user, "trash", "\\Deleted")).includes("Flagged in Trash"));
      assert.equal((await phone.account()).status, "ok");
      await assertConsistent(phone.database);
    });
  });
}

describe("queued changes", () => {
  const servers = useServers();

  test("show at once offline, survive a restart, and replay", async (t) => {
    const { user, phone } = await withMail(t, servers);
    phone.network.intercept = noNetwork;
    await phone.triage(ADA, "archive");
    await phone.triage(ADA, "star");
    await phone.triage(BO, "archive");
    await phone.triage(BO, "delete");
    await phone.restart();
    assert.equal((await phone.person(ADA, { scope: await phone.folderScope("archive") })).starred, true);
    assert.equal(await phone.person(BO), undefined);

    phone.network.intercept = null;
    await phone.sync();
    assert.deepEqual(await flagged(user, "archive", "\\Flagged"), ["A1", "A2"]);
    assert.deepEqual(await subjectsOnServer(user, "archive"), ["A1", "A2"]);
    assert.deepEqual(await subjectsOnServer(user, "trash"), ["B1"]);
  });

  test("are never applied to a renumbered folder", async (t) => {
    const { user, phone } = await withMail(t, servers);
    phone.client.sync.setOnline(false);
    await phone.triage(ADA, "delete");
    await elsewhere(user, "inbox", (client) => client.messageDelete("1"));
    await user.renumber("INBOX");
    phone.client.sync.setOnline(true);
    await phone.idle();
    assert.deepEqual(await subjectsOnServer(user, "inbox"), ["A2", "B1", "C1"]);
    assert.equal((await phone.person(ADA)).messages, 1);
  });

  test("a failed move keeps the original and says so", async (t) => {
    const { user, phone } = await withMail(t, servers, { folders: ["Work"] });
    const { folderId } = await phone.folderScope("Work");
    await elsewhere(user, "inbox", (client) => client.mailboxDelete("Work"));
    await phone.triage(BO, "move", { folderId });
    await phone.idle();
    assert.ok(await phone.person(BO, { scope: { inboxes: true } }));
    assert.deepEqual(await subjectsOnServer(user, "inbox"), ["A1", "A2", "B1", "C1"]);
    assert.match((await phone.account()).error.message, /undone/);
  });

  test("the server wins when another client undoes a change", async (t) => {
    const { user, phone } = await withMail(t, servers);
    await phone.triage(BO, "read");
    await phone.idle();
    await elsewhere(user, "inbox", (client) => client.messageFlagsRemove("1:*", ["\\Seen"]));
    await phone.sync();
    assert.equal((await phone.person(BO)).unread, 1);
  });

  test("Archive and Trash are created when the account has none", async (t) => {
    const { user, phone } = await withMail(t, servers, { folders: [] });
    await phone.triage(ADA, "archive");
    await phone.triage(BO, "delete");
    await phone.idle();
    assert.deepEqual(await subjectsOnServer(user, "archive"), ["A1", "A2"]);
    assert.deepEqual(await subjectsOnServer(user, "trash"), ["B1"]);
    assert.deepEqual(
      (await phone.account()).folders.map(({ role }) => role),
      ["inbox", "archive", "trash"],
    );
  });

  test("of two archives, the topmost one is used", async (t) => {
    const { user, phone } = await withMail(t, servers, { folders: ["[Old].Archive", "Archives"] });
    await phone.triage(BO, "archive");
    await phone.idle();
    const archives = (await phone.account()).folders.filter(({ role }) => role === "archive");
    assert.equal(archives.length, 2);
    assert.deepEqual(await subjectsOnServer(user, "Archives"), ["B1"]);
  });

  test("a change made between a move and the next sync follows the message", async (t) => {
    const { user, phone } = await withMail(t, servers);
    const { messages } = await phone.thread(BO);
    phone.network.intercept = (url, send) => (url.pathname === "/flags" ? send() : noNetwork());
    await phone.triage(BO, "archive");
    await phone.idle();
    await phone.triage(BO, "star");
    await phone.triage(BO, "delete");
    phone.network.intercept = null;
    await phone.sync();
    assert.deepEqual(await flagged(user, "trash", "\\Flagged"), ["B1"]);
    assert.deepEqual(await subjectsOnServer(user, "archive"), []);
    assert.equal((await phone.thread(BO, await phone.folderScope("trash"))).messages[0].id, messages[0].id);
  });

  test("a move whose reply is lost is not made twice", async (t) => {
    const { user, phone } = await withMail(t, servers);
    phone.network.intercept = (_url, send) => send().then(noNetwork);
    await phone.triage(ADA, "archive");
    await phone.idle();
    phone.network.intercept = null;
    await phone.sync();
    assert.deepEqual(await subjectsOnServer(user, "archive"), ["A1", "A2"]);
    assert.equal((await phone.person(ADA)).messages, 2);
  });

  test("a swipe takes the person's mail within scope and filters, and leaves what the user sent", async (t) => {
    const { user, phone } = await withMail(t, servers);
    await receive(user, ADA, "Read", { flags: ["\\Seen"] });
    await receive(user, ADA, "Filed", { folder: "archive" });
    await receive(user, user.email, "Mine", { folder: "sent", to: ADA });
    await phone.sync();
    const view = { scope: { inboxes: true }, filters: { unread: true } };
    const { personId } = await phone.person(ADA);
    assert.deepEqual(await phone.client.triage.planDelete({ personId, ...view }), {
      count: 2,
      permanent: false,
    });
    await phone.triage(ADA, "delete", view);
    await phone.idle();
    assert.deepEqual(await subjectsOnServer(user, "trash"), ["A1", "A2"]);
    await phone.triage(ADA, "delete");
    await phone.idle();
    assert.deepEqual(await subjectsOnServer(user, "trash"), ["A1", "A2", "Filed", "Read"]);
    assert.deepEqual(await subjectsOnServer(user, "sent"), ["Mine"]);
  });
});

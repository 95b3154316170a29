import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { elsewhere, onServer } from "../../testkit/elsewhere.js";
import { samplePdf } from "../../testkit/mail.js";
import { SIMULATORS } from "../../testkit/simulators/index.js";
import { startPhone } from "../support/phone.js";
import { assertConsistent, pictureOf } from "../support/picture.js";
import { receive, useServers } from "../support/servers.js";

const BY_UID = { uid: true };
const PAGE_SIZES = { first: 4, headers: 30, details: 30 };

/** People as another client would count it from the server: email to `[messages, unread, starred]`. */
const peopleOnServer = async (user, folders) => {
  const messages = new Map();
  for (const folder of folders) {
    for (const message of await onServer(user, folder)) {
      if (!message.flags.has("\\Deleted")) messages.set(message.messageId, message);
    }
  }
  const people = {};
  for (const { from, to, flags } of messages.values()) {
    for (const { address } of from[0].address === user.email ? to : from) {
      const [count, unread, starred] = people[address.toLowerCase()] ?? [0, 0, false];
      people[address.toLowerCase()] = [
        count + 1,
        unread + !flags.has("\\Seen"),
        starred || flags.has("\\Flagged"),
      ];
    }
  }
  return people;
};

for (const name of ["dovecot", ...SIMULATORS]) {
  describe(name === "dovecot" ? "Dovecot" : `simulated ${name}`, () => {
    const servers = useServers(name);

    test("connect, sync, change from another client, refresh, compare with the server", async (t) => {
      const user = await servers.mail.addUser();
      const folders = ["inbox", "sent", "archive"];
      const uids = [];
      for (let index = 0; index < 60; index += 1) {
        const flags = index % 3 ? ["\\Seen"] : [];
        uids.push(
          (await receive(user, `Person ${index % 7} <P${index % 7}@one.test>`, `Note ${index}`, { flags }))
            .uid,
        );
      }
      const attachments = [{ filename: "plan.pdf", content: samplePdf() }];
      const leaver = await receive(user, "Lea Ver <lea@two.test>", "Goodbye", {
        attachments,
        text: "See the plan.",
      });
      await receive(user, user.email, "Lunch", {
        folder: "sent",
        to: "tom@two.test, p1@one.test",
        flags: ["\\Seen"],
      });
      await receive(user, "old@two.test", "Filed", { folder: "archive" });
      await receive(user, "win@junk.test", "Prize", { folder: "spam" });

      const phone = await startPhone(t, servers.backend, { pageSizes: PAGE_SIZES });
      const matchesServer = async () => {
        const { status, error } = await phone.account();
        assert.deepEqual({ status, error }, { status: "ok", error: null });
        const rows = (await phone.people()).map(({ email, messages, unread, starred }) => [
          email,
          [messages, unread, starred],
        ]);
        assert.deepEqual(Object.fromEntries(rows), await peopleOnServer(user, folders));
        await assertConsistent(phone.database);
      };
      await phone.add(user.account);
      await matchesServer();
      const { snippet, hasAttachments } = await phone.person("lea@two.test");
      assert.deepEqual([snippet, hasAttachments], ["See the plan.", true]);
      const roles = (await phone.account()).folders.map(({ role }) => role);
      assert.deepEqual(roles, ["inbox", "sent", "archive", "drafts", "spam", "trash"]);

      const project = await elsewhere(user, "inbox", async (client) => {
        await client.messageFlagsAdd(`${uids[0]},${uids[3]}`, ["\\Seen"], BY_UID);
        await client.messageFlagsRemove(`${uids[1]}`, ["\\Seen"], BY_UID);
        await client.messageFlagsAdd(`${uids[2]}`, ["\\Flagged"], BY_UID);
        await client.messageMove(`${uids[4]}`, user.folders.archive, BY_UID);
        await client.messageMove(`${leaver.uid}`, user.folders.trash, BY_UID);
        await client.messageDelete(`${uids[5]}`, BY_UID);
        await client.messageFlagsAdd(`${uids[6]}`, ["\\Deleted"], BY_UID);
        const { path } = await client.mailboxCreate("Prosjekt Ålesund");
        await client.messageCopy(`${uids[7]}`, path, BY_UID);
        return path;
      });
      await receive(user, "new@two.test", "Just in", { folder: project });
      await receive(user, "p3@one.test", "Latest");
      folders.push(project);
      await phone.sync();
      await matchesServer();
      assert.equal(await phone.person("lea@two.test"), undefined);
      assert.equal((await phone.people())[0].subject, "Latest");

      folders[3] = await elsewhere(
        user,
        "inbox",
        async (client) => (await client.mailboxRename(project, "Done")).newPath,
      );
      await phone.sync();
      await matchesServer();
      assert.equal((await phone.people({ scope: await phone.folderScope("Done") })).length, 2);

      await elsewhere(user, "inbox", (client) => client.mailboxDelete(folders.pop()));
      await phone.sync();
      await matchesServer();

      const before = await pictureOf(phone.database);
      await phone.sync();
      assert.deepEqual(await pictureOf(phone.database), before);
    });
  });
}

import assert from "node:assert/strict";
import { after, it } from "node:test";
import { ImapFlow } from "imapflow";
import { elsewhere } from "../../../testkit/elsewhere.js";
import { startSimulator } from "../../../testkit/simulators/index.js";
import { fill, rawMail, reader, startMailboxes } from "./support.js";

const imap = startMailboxes();
after(() => imap.close());

const start = async (t, name, options) => {
  const server = await startSimulator(name, options);
  t.after(server.stop);
  const user = await server.addUser();
  return { server, user, ...reader(imap.open(user.account)) };
};

/** imapflow as it comes, to show that a simulator does have the quirk. */
const plainClient = async (t, { account }) => {
  const auth = { user: account.username, pass: account.password };
  const client = new ImapFlow({
    host: "127.0.0.1",
    port: account.imapPort,
    auth,
    tls: { rejectUnauthorized: false },
    logger: false,
  });
  client.on("error", () => client.close());
  t.after(() => client.close());
  await client.connect();
  return client;
};

it("Exchange: logs in only after STARTTLS with the trusted certificate, and opens shared mailboxes", async (t) => {
  const { server, user } = await start(t, "exchange");
  const verify = (changes) => imap.open({ ...user.account, ...changes }).verify();
  await assert.rejects(verify({ imapSecurity: "none" }), { code: "login_unsupported" });
  await assert.rejects(verify({ trustedCertificates: [] }), { code: "certificate_untrusted" });
  assert.deepEqual(server.logins, []);
  await verify({ username: `boss@mail.test\\${user.email}` });
  assert.equal(server.logins[0], `boss@mail.test\\${user.email}`);
});

it("Exchange: names 'authenticated but not connected', and recovers", async (t) => {
  const { server, mailbox, sync } = await start(t, "exchange");
  server.switches.notConnected = true;
  await assert.rejects(mailbox.verify(), { code: "mailbox_not_connected" });
  server.switches.notConnected = false;
  assert.equal((await sync()).total, 0);
  server.switches.notConnected = true;
  await assert.rejects(sync(), { code: "mailbox_not_connected" });
});

it("Exchange: stays away for the back-off without waiting for it", async (t) => {
  const { server, mailbox, sync } = await start(t, "exchange");
  await sync();
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  server.switches.throttleMs = 299_961;
  const isThrottled = ({ code, extra }) => code === "temporarily_refused" && extra.retryAfterMs === 299_961;
  await assert.rejects(sync(), isThrottled);
  server.switches.throttleMs = 0;
  const sent = server.commands.length;
  await assert.rejects(mailbox.verify(), isThrottled);
  assert.equal(server.commands.length, sent);
  t.mock.timers.tick(299_961);
  assert.equal((await sync()).total, 0);
});

it("Exchange: keeps a long list of UIDs under the command limit", async (t) => {
  const { user, change, details, sync } = await start(t, "exchange");
  await fill(user, 4);
  const odd = Array.from({ length: 3000 }, (_, index) => 2 * index + 1);
  const client = await plainClient(t, user);
  await client.mailboxOpen("INBOX");
  assert.equal(await client.search({ uid: odd.join() }, { uid: true }), false);

  assert.deepEqual(await change("INBOX", odd, "star"), { ok: true });
  assert.deepEqual(
    (await details(odd)).map(({ uid }) => uid),
    [1, 3],
  );
  assert.equal((await sync({ state: "", limit: 0 })).windows[0].starred, "1,3");
});

it("Gmail: gives one id under every label, and archives, labels and deletes as Gmail means it", async (t) => {
  const { user, mailbox, sync, change, subjects } = await start(t, "gmail");
  const { archive, trash } = user.folders;
  await elsewhere(user, "INBOX", (client) => client.mailboxCreate("Archive"));
  await fill(user, 4);
  await user.append("INBOX", rawMail("Subject: no id", "", "x"));
  const [inInbox, inAll] = [(await sync()).messages[4], (await sync({ folder: archive })).messages[4]];
  assert.match(inInbox.serverId, /^\d+$/);
  assert.equal(inAll.serverId, inInbox.serverId);
  assert.deepEqual(
    (await mailbox.listFolders()).filter(({ holdsAll }) => holdsAll).map(({ name }) => name),
    ["All Mail"],
  );

  assert.equal((await change("INBOX", [1], "move", { role: "archive" })).path, archive);
  await change(archive, [1], "move", { role: "archive" });
  await change(archive, [1], "move", { path: "Archive" });
  await change("INBOX", [2], "move", { role: "trash" });
  await change("INBOX", [3], "delete");
  await change(archive, [4], "move", { role: "trash" });
  const contents = await Promise.all(["INBOX", archive, "Archive", trash].map((folder) => subjects(folder)));
  assert.deepEqual(contents, [["no id"], ["1", "no id"], ["1"], ["2", "4"]]);
});

it("Yahoo: sees past the message limit, and past a message that cannot be fetched", async (t) => {
  const { server, user, sync } = await start(t, "yahoo", { messageLimit: 5 });
  await fill(user, 23);
  assert.equal((await (await plainClient(t, user)).mailboxOpen("INBOX")).exists, 5);
  server.switches.unfetchableUid = 9;
  const { messages, windows } = await sync({ state: "" });
  assert.deepEqual(
    [windows[0].all, messages.length, messages.some(({ uid }) => uid === 9)],
    ["1:23", 22, false],
  );
});

it("iCloud: knows from one command that nothing changed", async (t) => {
  const { server, user, sync } = await start(t, "icloud");
  await fill(user, 3);
  const { uidValidity, state } = await sync({ state: "", limit: 0 });
  server.commands.length = 0;
  assert.deepEqual((await sync({ uidValidity, state, sinceUid: 3 })).windows, []);
  await sync({ uidValidity, beforeUid: 4 });
  await sync();
  assert.deepEqual(server.commands, ["EXAMINE", "UID FETCH", "EXAMINE", "FETCH"]);
});

it("163.com: sends the ID that an ordinary client does not repeat after login", async (t) => {
  const { user, mailbox } = await start(t, "netease");
  await assert.rejects((await plainClient(t, user)).mailboxOpen("INBOX"), { responseText: /Unsafe Login/ });
  await mailbox.verify();
});

it("simulators refuse what their servers lack", async (t) => {
  const { user } = await start(t, "courier", { uidplus: false });
  const client = await plainClient(t, user);
  await client.mailboxOpen("INBOX");
  const atom = (value) => ({ type: "ATOM", value });
  const lacking = [
    ["UID MOVE", "1", "INBOX.Sent"],
    ["UID EXPUNGE", "1"],
    ["ENABLE", "CONDSTORE"],
    ["UID FETCH", "1", "MODSEQ"],
  ];
  for (const [name, ...args] of lacking) {
    await assert.rejects(client.exec(name, args.map(atom)), { responseText: "Command not supported" });
  }
});

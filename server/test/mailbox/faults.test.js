import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { after, before, beforeEach, it } from "node:test";
import { unpackUids } from "../../../common/uidSet.js";
import { elsewhere } from "../../../testkit/elsewhere.js";
import { makeMail } from "../../../testkit/mail.js";
import { startSimulator } from "../../../testkit/simulators/index.js";
import { mapLines, reply } from "../../../testkit/simulators/wire.js";
import { fillMailbox } from "../../../tools/bench/fillMailbox.js";
import { fill, reader, startMailboxes } from "./support.js";

const imap = startMailboxes();
let server, user, box;
before(async () => (server = await startSimulator("courier")));
after(async () => {
  imap.close();
  await server.stop();
});
beforeEach(async () => {
  Object.assign(server.switches, { intercept: undefined, unfetchableUid: undefined });
  user = await server.addUser();
  await fill(user, 20);
  box = reader(imap.open(user.account));
});

/** Answers commands that match `pattern` with `answer(next, session, name)`. */
const on = (pattern, answer) => {
  server.switches.intercept = ({ name, args }, session, next) =>
    pattern.test(`${name} ${args}`) ? answer(next, session, name) : next();
};
const allBut = (...left) =>
  Array.from({ length: 20 }, (_, index) => index + 1).filter((uid) => !left.includes(uid));
const uids = async (query) => (await box.sync(query)).messages.map(({ uid }) => uid);

const state = () => box.sync({ state: "", limit: 0 });
const partialScan = () => reply("OK Done", "* 1 FETCH (UID 1 FLAGS ())");

it("searches a folder whose list of flags is refused or partial", async () => {
  for (const answer of [() => reply("NO Some messages could not be read"), partialScan]) {
    on(/FETCH/, answer);
    assert.equal((await state()).windows[0].all, "1:20");
  }
});

it("fails rather than take a refused, partial or garbled search for deletions", async () => {
  const onSearch = (pattern, answer) =>
    on(new RegExp(`FETCH|${pattern}`), (next, session, name) =>
      /FETCH/.test(name) ? partialScan() : answer,
    );
  onSearch("UNSEEN", reply("NO Search failed"));
  await assert.rejects(state(), { code: "server_refused", extra: { detail: "Search failed" } });
  onSearch("UNDELETED", reply("OK Done", "* SEARCH 1 2 3"));
  await assert.rejects(state(), { code: "temporarily_refused" });
  onSearch("UNDELETED", reply("OK Done"));
  await assert.rejects(state(), { code: "temporarily_refused" });
  onSearch("UNSEEN", reply("OK Done", "* SEARCH 1 x 3"));
  await assert.rejects(state(), { code: "temporarily_refused" });
});

it("leaves out only the message that cannot be fetched, and still gives it details", async () => {
  server.switches.unfetchableUid = 7;
  assert.deepEqual(await uids(), allBut(7));
  assert.deepEqual(await uids({ sinceUid: 6, beforeUid: 8 }), []);
  const details = await box.details(allBut());
  assert.deepEqual(
    details.filter(({ snippet }) => !snippet),
    [{ uid: 7, snippet: "" }],
  );
});

it("gets past a message over which the server hangs up, however many replies are still unread", async () => {
  const crowded = await server.addUser();
  fillMailbox(crowded, { seed: 1, count: 2000, others: [] });
  for (const [mailbox, count, badUid] of [
    [box, 20, 7],
    [reader(imap.open(crowded.account)), 2000, 1990],
  ]) {
    on(/FETCH/, async (next, session) => {
      const answer = await next();
      const bad = answer.lines.findIndex((line) => line.includes(`UID ${badUid} `));
      if (bad < 0) return answer;
      session.client.send(...answer.lines.slice(0, bad), "* BYE FETCH failed: Internal error occurred.");
      return new Promise(session.client.end);
    });
    const { messages } = await mailbox.sync({ limit: count });
    assert.deepEqual(
      messages.map(({ uid }) => uid),
      unpackUids(`1:${badUid - 1},${badUid + 1}:${count}`),
    );
  }
});

it("takes flags in any letter case", async () => {
  await elsewhere(user, "INBOX", (client) => client.messageFlagsAdd("2:20", ["\\Seen", "\\Flagged"]));
  const recase = (line) => line.replace("Seen", "SEEN").replace("Flagged", "flagged");
  on(/FETCH/, async (next) => mapLines(await next(), recase));
  const [{ unread, starred }] = (await state()).windows;
  assert.deepEqual([unread, starred], ["1", "2:20"]);
  const { messages } = await box.sync();
  assert.deepEqual(
    messages.filter((message) => message.read && message.starred).map(({ uid }) => uid),
    allBut(1),
  );
});

it("fails when no message at all can be fetched", async () => {
  on(/FETCH/, () => reply("NO [UNAVAILABLE] Storage is down"));
  await assert.rejects(box.sync(), { code: "server_refused", extra: { detail: "Storage is down" } });
});

it("serves the rest when many messages in a row fail", async () => {
  on(/FETCH/, async (next) => ({
    ...mapLines(await next(), (line) => (/UID 1\d /.test(line) ? [] : line)),
    status: "NO Some messages could not be FETCHed",
  }));
  assert.deepEqual(await uids(), [1, 2, 3, 4, 5, 6, 7, 8, 9, 20]);
});

it("does not take a folder that will not open for one that is gone", async () => {
  on(/^EXAMINE/, () => reply("NO [SERVERBUG] Internal error"));
  await assert.rejects(box.sync({ folder: user.folders.sent }), { code: "server_refused" });
});

it("does not let \\Deleted mail push wanted messages out of a page", async () => {
  await elsewhere(user, "INBOX", (client) => client.messageFlagsAdd("8:10", ["\\Deleted"]));
  assert.deepEqual(await uids({ sinceUid: 3, beforeUid: 11, limit: 4 }), [4, 5, 6, 7]);
});

it("finds new mail although UIDNEXT went backwards", async () => {
  on(/EXAMINE/, async (next) => mapLines(await next(), (line) => line.replace(/UIDNEXT \d+/, "UIDNEXT 3")));
  assert.deepEqual(await uids({ sinceUid: 17 }), [18, 19, 20]);
});

it("keeps the original when its copy is refused or only partly made", async () => {
  for (const status of [
    "NO [OVERQUOTA] Mailbox is full",
    "NO Some of the requested messages no longer exist.",
  ]) {
    on(/COPY/, () => reply(status));
    const { ok, error } = await box.change("INBOX", [1, 2], "move", { role: "archive" });
    assert.deepEqual([ok, error.code, status.endsWith(error.detail)], [false, "server_refused", true]);
    assert.equal((await box.subjects()).length, 20);
  }
});

it("copies nothing out of a folder that it cannot be removed from", async () => {
  on(/^SELECT/, async (next) => ({ ...(await next()), status: "OK [READ-ONLY] Done" }));
  assert.equal((await box.change("INBOX", [1], "move", { role: "archive" })).ok, false);
  assert.deepEqual(await box.subjects(user.folders.archive), []);
});

it("fails the whole call, for a later repeat, when a change is refused only for now", async () => {
  on(/STORE/, () => reply("NO [INUSE] Mailbox is locked"));
  await assert.rejects(box.change("INBOX", [1], "read"), { code: "temporarily_refused" });
});

it("asks again when a body comes back with no data", async () => {
  let emptyAnswers = 1;
  on(/BODY.PEEK\[TEXT/, (next) => (emptyAnswers-- > 0 ? reply("OK Done") : next()));
  const request = { ...(await box.place()), uid: 1, partId: "1" };
  assert.equal(String(await buffer(await box.mailbox.openPart(request))), "Hello.\r\n");
  emptyAnswers = Infinity;
  await assert.rejects(box.mailbox.openPart(request), { code: "server_refused" });
});

it("ends a download with an error when its message goes halfway", async () => {
  const uid = await user.append(
    "INBOX",
    await makeMail({ attachments: [{ filename: "a.bin", content: randomBytes(2e6) }] }),
  );
  on(/BODY.PEEK\[2\]<[^0]/, async (next) => {
    await elsewhere(user, "INBOX", (client) => client.messageDelete(String(uid), { uid: true }));
    return next();
  });
  const file = await box.mailbox.openPart({ ...(await box.place()), uid, partId: "2" });
  await assert.rejects(buffer(file), { code: "message_missing" });
});

it("downloads a whole file from a server that caps its answers, or overstates sizes", async () => {
  const request = { ...(await box.place()), uid: 1, partId: "1" };
  const download = async () => String(await buffer(await box.mailbox.openPart(request)));
  server.switches.intercept = ({ name, args }, _session, next) =>
    next({ name, args: args.replace(/\.\d+>/, ".3>") });
  assert.equal(await download(), "Hello.\r\n");
  on(/BODYSTRUCTURE/, async (next) =>
    mapLines(await next(), (line) => line.replace('"7bit" 8', '"7bit" 900')),
  );
  assert.equal((await box.mailbox.readParts(request)).texts[0].sizeBytes, 900);
  assert.equal(await download(), "Hello.\r\n");
});

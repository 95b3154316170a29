import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before, describe, test } from "node:test";
import { elsewhere } from "../testkit/elsewhere.js";
import { startSimulator } from "../testkit/simulators/index.js";
import { startSmtp } from "../testkit/smtp.js";
import { ROOT } from "../tools/setup/shell.js";
import { receive } from "./support/servers.js";

describe("tools/people.js", () => {
  const dir = mkdtempSync(join(tmpdir(), "people-tool-"));
  let dovecot;
  let smtp;
  before(async () => ([dovecot, smtp] = await Promise.all([startSimulator("dovecot"), startSmtp()])));
  after(() => Promise.all([dovecot.stop(), smtp.stop()]).then(() => rmSync(dir, { recursive: true })));

  const runOn = (text, ...args) => {
    writeFileSync(join(dir, "account.json"), text);
    return new Promise((resolve) =>
      execFile(
        process.execPath,
        ["tools/people.js", join(dir, "account.json"), ...args],
        { cwd: ROOT },
        (error, stdout, stderr) =>
          resolve({ status: error?.code ?? 0, stderr, ...(stdout && JSON.parse(stdout)) }),
      ),
    );
  };
  const run = (account, ...args) =>
    runOn(
      JSON.stringify({ smtpHost: "127.0.0.1", smtpPort: smtp.port, smtpSecurity: "none", ...account }),
      ...args,
    );

  test("prints People and both times, and refreshes with the same --db", async () => {
    const user = await dovecot.addUser();
    await receive(user, "Ada Lind <ada@one.test>", "First");
    await receive(user, "Ada Lind <ADA@One.Test>", "Second", { date: new Date("2026-01-01T09:02:00Z") });
    const db = join(dir, "mail.db");
    const { people, ms } = await run(user.account, "--db", db);
    const ada = {
      email: "ada@one.test",
      name: "Ada Lind",
      messages: 2,
      unread: 2,
      conversations: 2,
      subject: "Second",
    };
    assert.deepEqual(people, [
      { ...ada, snippet: "Hello there.", lastMessageAt: "2026-01-01T09:02:00.000Z", hasAttachments: false },
    ]);
    assert.deepEqual(Object.keys(ms), ["firstPeople", "allGrouped"]);
    assert.ok(!readFileSync(db).includes(user.password));

    await elsewhere(user, "inbox", (client) => client.messageFlagsAdd("1", ["\\Seen"]));
    assert.deepEqual((await run(user.account, "--db", db)).people, [{ ...people[0], unread: 1 }]);
  });

  test("groups untidy mail from its raw bytes", async () => {
    const user = await dovecot.addUser();
    const arrival = "2026-03-01T12:00:00.000Z";
    const cases = [
      ["From: =?utf-8?B?U8M=?=\r\n =?utf-8?B?uHJlbg==?= <s@a.test>", { email: "s@a.test", name: "Søren" }],
      [
        "From: Ren\xe9e <r@a.test>\r\nSubject: \xe9t\xe9",
        { email: "r@a.test", name: "Renée", subject: "été" },
      ],
      [
        "From: \xe9\xd7\xc1\xce <i@a.test>\r\nContent-Type: text/plain; charset=koi8-r",
        { email: "i@a.test", name: "Иван" },
      ],
      ["From: =?iso-8859-1?Q?M=FCller=2C_Jo?= <m@a.test>", { email: "m@a.test", name: "Müller, Jo" }],
      ["From: k@a.test (Kim Aho)", { email: "k@a.test", name: "Kim Aho" }],
      [
        "From: d@a.test\r\nDate: 3 Feb 26 10:00 CET",
        { email: "d@a.test", lastMessageAt: "2026-02-03T09:00:00.000Z" },
      ],
      ["From: e@a.test\r\nDate: soon", { email: "e@a.test", lastMessageAt: arrival }],
      ["From: f@a.test\r\nDate: 1 Jan 2090 10:00:00 +0000", { email: "f@a.test", lastMessageAt: arrival }],
      ["From: <>\r\nSubject: Bounce", { email: "", name: "Unknown sender", subject: "Bounce" }],
    ];
    for (const [headers] of cases)
      await user.append("INBOX", Buffer.from(`${headers}\r\n\r\nHi\r\n`, "latin1"), { date: arrival });
    const { people } = await run(user.account);
    assert.equal(people.length, cases.length);
    for (const [, expected] of cases) {
      const found = people.find(({ email }) => email === expected.email);
      assert.deepEqual(found, { ...found, ...expected });
    }
  });

  test("reads an account file as people save and type it", async () => {
    const { account } = await dovecot.addUser();
    const typed = {
      ...account,
      imapPort: String(account.imapPort),
      imapSecurity: " None",
      username: undefined,
    };
    const { status, people } = await runOn(
      `\ufeff${JSON.stringify(typed, null, 2).replaceAll("\n", "\r\n")}`,
    );
    assert.deepEqual([status, people], [0, []]);
  });

  test("a failure exits 1 with the app's message, and never shows the password", async () => {
    const { account } = await dovecot.addUser();
    const failures = [
      [await run({ ...account, password: "wrong secret" }), /^Authentication failed/],
      [await run({ ...account, imapPort: "many" }), /imapPort/],
      [await run({ ...account, imapSecurity: "starttls" }), /not trusted[^]*trustedCertificates/],
      [await runOn('{ "password": wrong secret }'), /not valid JSON/],
    ];
    for (const [{ status, stderr }, message] of failures) {
      assert.equal(status, 1);
      assert.match(stderr, message);
      assert.doesNotMatch(stderr, /secret/);
    }
  });
});

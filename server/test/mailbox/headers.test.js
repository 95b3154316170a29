import assert from "node:assert/strict";
import { it } from "node:test";
import fc from "fast-check";
import { LIMITS } from "../../../common/limits.js";
import { HEADER_FIELDS, createHeaderParser } from "../../src/mailbox/parse/headers.js";
import { rawMail } from "./support.js";

const parse = (...lines) => createHeaderParser()(rawMail(lines));
const utf8 = (text) => Buffer.from(text).toString("latin1");
const DIRECTORY = "/o=Org/ou=Exchange Administrative Group (FYDIBOHF23SPDLT)/cn=Recipients/cn=kim";

const SENDERS = [
  ["Ada Lind <ADA@One.Test>", "ADA@One.Test", "Ada Lind"],
  ["ada@one.test", "ada@one.test", ""],
  ["olu@five.test (Olu Bankole)", "olu@five.test", "Olu Bankole"],
  ["Lind, Ada <ada@one.test>", "ada@one.test", "Lind, Ada"],
  ["'Ada' < ada@one.test >", "ada@one.test", "Ada"],
  ['"Ada <ada@one.test>', "ada@one.test", "Ada"],
  ["boss@one.test <other@two.test>", "other@two.test", "boss@one.test"],
  ["=?utf-8?Q?boss_=3Cboss=40one.test=3E?= <other@two.test>", "other@two.test", "boss <boss@one.test>"],
  ["=?utf-8?q?Ada_=3Cada=40one=2Etest=3E?=", "ada@one.test", "Ada"],
  ["=?UTF-8?Q?N=C3=BA=C3=B1ez=2C_Pia?= <pia@four.test>", "pia@four.test", "Núñez, Pia"],
  ["=?UTF-8?Q?N=C3=BA=C3=B1ez,_Pia?= <pia@four.test>", "pia@four.test", "Núñez, Pia"],
  ['"=?iso-8859-2?Q?=A3ukasz?=" <l@pl.test>', "l@pl.test", "Łukasz"],
  ["=?UTF-8?Q?Egl=C4?=\r\n =?UTF-8?Q?=97_Rim?= <egle@two.test>", "egle@two.test", "Eglė Rim"],
  ["Team: ada@one.test, bo@two.test;", "ada@one.test", ""],
  [utf8("Jörg <jörg@bücher.test>"), "jörg@bücher.test", "Jörg"],
  ["root", "root", ""],
  ["Cron Daemon <root>", "root", "Cron Daemon"],
  ["MAILER-DAEMON (Mail System)", "MAILER-DAEMON", "Mail System"],
  ["root@MISSING_DOMAIN", "root", ""],
  [`"Kim Aho" <${DIRECTORY}>`, DIRECTORY.replace("(FYDIBOHF23SPDLT)", ""), "Kim Aho"],
  ["Kim <IMCEAEX-_o=Org_cn=kim@corp.test>", "IMCEAEX-_o=Org_cn=kim@corp.test", "Kim"],
];

it("reads senders as people and mailers write them", () => {
  assert.deepEqual(
    SENDERS.map(([header]) => [header, ...(parse(`From: ${header}`).from ?? [])]),
    SENDERS,
  );
});

it("gives no sender where the header names none", () => {
  for (const header of [
    "",
    "<>",
    '"" <>',
    "undisclosed-recipients:;",
    '"Nobody"',
    "X <@.MISSING-HOST-NAME.>",
  ]) {
    assert.equal(parse(`From: ${header}`).from, undefined, header);
  }
});

it("flattens groups and repeated recipient headers", () => {
  const { to, cc, bcc } = parse(
    "TO: Team: a@x.test, B <b@x.test>;",
    "to: c@x.test; d@x.test e@x.test",
    "Cc: undisclosed-recipients:;",
    "Bcc: f@x.test,,",
  );
  assert.deepEqual(to.map(([address]) => address[0]).join(""), "abcde");
  assert.deepEqual([cc, bcc], [undefined, [["f@x.test", ""]]]);
});

const SUBJECTS = [
  ["=?ISO-2022-JP?B?GyRCJDMkcxsoQg==?= =?ISO-2022-JP?B?GyRCJEskQSRPGyhC?=", "こんにちは"],
  ["=?koi8-r?B?8NLJ18XU?=", "Привет"],
  ["=?gb2312?B?xOO6ww==?=", "你好"],
  ["=?ks_c_5601-1987?B?vsiz5w==?=", "안녕"],
  ["=?iso-8859-1?Q?=93hi=94_=80?=", "“hi” €"],
  ["=?us-ascii?Q?J=F6rg?=", "Jörg"],
  ["=?utf-8?B?RWdsxA==?= =?utf-8?B?lw==?=", "Eglė"],
  ["=?utf-8?Q?one=0D=0Atwo=00?=\r\n\tthree", "one two three"],
  ["\x84Gr\xfc\xdfe\x93 \x80", "„Grüße“ €"],
  [utf8("one\u2028two"), "one two"],
  [utf8("Voilà"), "Voilà"],
  [utf8("👩‍👧 می‌روم \u202egpj.exe"), "👩‍👧 می‌روم gpj.exe"],
];

it("decodes subjects in any charset", () => {
  assert.deepEqual(
    SUBJECTS.map(([header]) => [header, parse(`Subject: ${header}`).subject]),
    SUBJECTS,
  );
});

it("reads ids with or without brackets, among comments", () => {
  assert.deepEqual(
    parse(
      "Message-Id: bare@x.test",
      'In-Reply-To: Message from Ada of "Mon" <p@x.test>',
      "References: <a@x.test>,<b@\r\n x.test>",
    ),
    {
      messageId: "bare@x.test",
      inReplyTo: "p@x.test",
      references: ["a@x.test", "b@x.test"],
    },
  );
  assert.deepEqual(parse("Message-ID: <>", "References: ", "In-Reply-To: your mail"), {});
});

it("takes the parent, not its author, from an old-style In-Reply-To", () => {
  assert.equal(
    parse('In-Reply-To: Message from Ada <ada@one.test> of "Mon" <p@x.test>').inReplyTo,
    "p@x.test",
  );
  assert.equal(parse("In-Reply-To: <p@x.test>; from ada@one.test on Mon").inReplyTo, "p@x.test");
});

it("makes no sender of Exchange's stub, and says what it is", () => {
  const subject = "Subject: Retrieval using the IMAP4 protocol failed for the following message: 3";
  for (const from of [
    "Microsoft Exchange Server",
    '"Microsoft Exchange Server" <>',
    "Microsoft Exchange Server 2010",
  ]) {
    const message = parse(`From: ${from}`, subject);
    assert.equal(message.from, undefined);
    assert.match(message.note, /Exchange could not convert/);
  }
});

it("keeps the sender, with a note, past each limit", () => {
  const many = (count, format) => Array.from({ length: count }, (_, index) => format(index));
  const from = "From: Ada <ada@one.test>";

  const threaded = parse(from, `References: ${many(5000, (index) => `<${index}@x.test>`).join("\r\n ")}`);
  assert.deepEqual(threaded.references, [
    "0@x.test",
    ...many(LIMITS.referencesKept - 1, (index) => `${4971 + index}@x.test`),
  ]);
  const long = parse(from, `References: ${many(200, (index) => `<${index}@x.test>`).join("\r\n ")}`);
  assert.deepEqual([long.references.length, long.note], [LIMITS.referencesKept, undefined]);
  const endless = parse(`References: ${many(50_000, (index) => `<${index}@x.test>`).join("\r\n ")}`, from);
  assert.deepEqual([endless.references[0], endless.references.at(-1)], ["0@x.test", "49999@x.test"]);
  const crowded = parse(`To: ${many(501, (index) => `p${index}@x.test`).join(",\r\n ")}`, from);
  assert.equal(crowded.to.length, LIMITS.recipients);
  const huge = parse(
    `To: ${many(50_000, (index) => `p${index}@x.test`).join(",")}`,
    `Subject: ${utf8("😀").repeat(1e5)}`,
    from,
  );
  assert.equal(huge.subject, "😀".repeat(LIMITS.subjectLength / 2));

  for (const message of [threaded, endless, crowded, huge])
    assert.deepEqual(message.from, ["ada@one.test", "Ada"]);
  assert.deepEqual(
    [threaded, crowded, huge].map(({ note }) => /refers|recipients|too large/.exec(note)[0]),
    ["refers", "recipients", "too large"],
  );
});

it("reads any bytes without failing", () => {
  const piece = fc.constantFrom(
    ...'<>"(),:;@\\ a\xff\x00',
    "=?utf-8?Q?",
    "=?x?B?",
    "?=",
    "\r\n ",
    "/o=",
    "10:00",
    "3 Mar 2026",
  );
  const line = fc.tuple(fc.constantFrom(...HEADER_FIELDS), fc.array(piece, { maxLength: 30 }));
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const message = parse(...lines.map(([name, pieces]) => `${name}: ${pieces.join("")}`));
      assert.equal(message.note, undefined);
      assert.ok(message.sentAt === undefined || Number.isFinite(message.sentAt));
    }),
    { seed: 7, numRuns: 1000 },
  );
});

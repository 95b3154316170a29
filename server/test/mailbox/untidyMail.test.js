import assert from "node:assert/strict";
import { after, before, it } from "node:test";
import { LIMITS } from "../../../common/limits.js";
import { startDovecot } from "../../../testkit/dovecot.js";
import { note, rawMail, reader, startMailboxes } from "./support.js";

const imap = startMailboxes();
let dovecot, user, box;
before(async () => {
  dovecot = await startDovecot();
  user = await dovecot.addUser();
  box = reader(imap.open(user.account));
});
after(async () => {
  imap.close();
  await dovecot.stop();
});

const part = (type, body, ...headers) => [`Content-Type: ${type}`, ...headers, "", body].flat();
let boundaries = 0;
const multi = (subtype, ...parts) => {
  const boundary = `b${(boundaries += 1)}x`;
  return part(`multipart/${subtype}; boundary=${boundary}`, [
    ...parts.flatMap((lines) => [`--${boundary}`, ...lines]),
    `--${boundary}--`,
  ]);
};
const BASE64 = "Content-Transfer-Encoding: base64";
const base64 = (text) =>
  Buffer.from(text)
    .toString("base64")
    .match(/.{1,76}/g);
const image = (name, ...headers) =>
  part(`image/png${name && `; name="${name}"`}`, "AAAA", BASE64, ...headers);
const STYLE = `<style>${"td.c { padding: 0; margin: 0 }\r\n".repeat(2000)}</style>`;

/** Delivers a message, and gives its headers and details together. */
const read = async (...lines) => {
  const uid = await user.append("INBOX", rawMail("From: Ada <ada@one.test>", ...lines));
  const [[details], { messages }] = [await box.details([uid]), await box.sync({ sinceUid: uid - 1 })];
  return { ...messages[0], ...details, files: (details.attachments ?? []).map(({ fileName }) => fileName) };
};
const partsOf = async ({ uid }) => box.mailbox.readParts({ ...(await box.place()), uid });

const SNIPPETS = [
  [
    "past a long style block",
    part("text/html", `<title>T</title>${STYLE}<p>Boots &amp; <b>co</b>ats</p><p>are&nbsp;back.</p>`),
    "Boots & coats are back.",
  ],
  [
    "without a preheader's padding",
    part("text/html", `Sale${"&zwnj;&nbsp;&#847; ".repeat(300)}<br>now`),
    "Sale now",
  ],
  [
    "without the quote above",
    part("text/plain", ["On 3 May, Bo wrote:", ...Array(200).fill("> Earlier words."), "Yes."]),
    "Yes.",
  ],
  [
    "without an HTML quote",
    part("text/html", 'Yes.<div class="gmail_quote">Bo wrote:<blockquote>No?</blockquote></div>'),
    "Yes.",
  ],
  ["from the quote if that is all", part("text/plain", ["> Only", ">> this"]), "Only this"],
  [
    "from a nested part",
    multi(
      "mixed",
      multi("alternative", part("text/plain", "Inner"), part("text/html", "<p>x</p>")),
      image("a.png"),
    ),
    "Inner",
  ],
  ["from text after a file", multi("mixed", image("a.png"), part("text/plain", "After")), "After"],
  [
    "from HTML if the text is blank",
    multi("alternative", part("text/plain", " "), part("text/html", "<p>Rich</p>")),
    "Rich",
  ],
  [
    "from HTML before a list's footer",
    multi("mixed", part("text/html", "<p>Body</p>"), part("text/plain", "Footer")),
    "Body",
  ],
  [
    "in quoted-printable Latin-2",
    part(
      "text/plain; charset=iso-8859-2",
      ["=A3=F3=", "d=BC"],
      "Content-Transfer-Encoding: Quoted-Printable",
    ),
    "Łódź",
  ],
  ["in Shift_JIS", part("text/plain; charset=shift_jis", "\x82\xb1\x82\xf1"), "こん"],
  ["in undeclared Latin-1", ["", "K\xf6ln"], "Köln"],
  ["in Windows-1252", part("text/plain; charset=windows-1252", "\x93K\xf6ln\x94"), "“Köln”"],
  ["in UTF-8 labelled as Latin-1", part("text/plain; charset=ISO-8859-1", "K\xc3\xb6ln"), "Köln"],
  ...[0, 1, 2].map((shift) => [
    `in undeclared UTF-8 that the first read cuts at byte ${shift} of a character`,
    ["", "a".repeat(shift) + "\xe8\xaa\x9e".repeat(330) + "\r\n" + "\xe8\xaa\x9e".repeat(300)],
    "a".repeat(shift) + "語".repeat(140 - shift),
  ]),
  ["in undeclared UTF-8", ["", "K\xc3\xb6ln"], "Köln"],
  ["of flowed text", part("text/plain; format=flowed; delsp=yes", ["Un ", "broken"]), "Unbroken"],
  [
    "cut between characters",
    part("text/plain; charset=utf-8", base64(`a${"😀".repeat(900)}`), BASE64),
    `a${"😀".repeat(69)}`,
  ],
  [
    "whose first slice ends inside a character",
    part("text/plain; charset=utf-8", `${" ".repeat(1022)}a\xe2\x82\xac`),
    "a€",
  ],
  ["that is empty for a lone file", image("a.png"), ""],
];
for (const [title, lines, expected] of SNIPPETS) {
  it(`gives a snippet ${title}`, async () => assert.equal((await read(lines)).snippet, expected));
}

const html = (body) => part("text/html", body);
const FILES = [
  [
    "no unnamed embedded logo",
    multi("related", html('<img src="cid:logo">'), image("", "Content-ID: <logo>")),
    [],
  ],
  [
    "no named embedded logo, however late",
    multi("related", html(`Hi${STYLE}<img src=CID:Logo%40x>`), image("l.png", "Content-ID: <logo@x>")),
    [],
  ],
  [
    "no embedded background",
    multi(
      "related",
      html('<td style="background:url(&quot;cid:bg&quot;)">'),
      image("bg.png", "Content-ID: <bg>"),
    ),
    [],
  ],
  [
    "an image whose id is unused",
    multi("mixed", html('<img src="cid:logo2">'), image("p.png", "Content-ID: <logo>")),
    ["p.png"],
  ],
  [
    "a named inline photo",
    multi("mixed", part("text/plain", "See"), image("beach.png", "Content-Disposition: inline")),
    ["beach.png"],
  ],
  [
    "an RFC 2231 name",
    multi("mixed", html("x"), image("", "Content-Disposition: attachment; filename*=utf-8''%C3%BC.png")),
    ["ü.png"],
  ],
  [
    "Outlook's winmail.dat",
    multi("mixed", html("x"), part("application/ms-tnef; name=Winmail.dat", "x")),
    ["Winmail.dat"],
  ],
  ["a named text file", multi("mixed", html("x"), part("text/plain; name=log.txt", "x")), ["log.txt"]],
  [
    "a forwarded message",
    multi("mixed", html("x"), part("message/rfc822", ["Subject: Old news", "", "x"])),
    ["Old news.eml"],
  ],
  [
    "no unnamed signature",
    multi("signed", part("text/plain", "x"), part("application/pgp-signature", "x")),
    [],
  ],
];
for (const [title, lines, expected] of FILES) {
  it(`lists ${title}`, async () => assert.deepEqual((await read(lines)).files, expected));
}

it("reads raw 8-bit headers in the charset that the message declares", async () => {
  const body = (charset) => part(`text/plain; charset=${charset}`, "x");
  assert.equal((await read("Subject: Gr\xfc\xdfe", body("iso-8859-1"))).subject, "Grüße");
  assert.equal((await read("Subject: \xc4\xe3\xba\xc3", body("gb2312"))).subject, "你好");
  assert.equal((await read("Subject: \x1b$B$3$s\x1b(B", body("iso-2022-jp"))).subject, "こん");
  assert.equal((await read("Subject: Gr\xfc\xdfe", body("utf-8"))).subject, "Grüße");
  const nested = await read(
    "Subject: \xcf\xf0\xe8",
    "To: \xdf <y@x.test>",
    multi("mixed", multi("alternative", body("windows-1251"))),
  );
  assert.deepEqual([nested.subject, nested.to], ["При", [["y@x.test", "Я"]]]);
});

it("keeps a message that has none of the headers", async () => {
  const uid = await user.append("INBOX", rawMail("X-Other: 1", "", "Hi"), { date: "2026-03-01T12:00:00Z" });
  assert.deepEqual((await box.sync({ sinceUid: uid - 1 })).messages, [
    { uid, arrivedAt: Date.parse("2026-03-01T12:00:00Z") },
  ]);
});

it("shows a message past the MIME limits under its sender, with a note", async () => {
  const nest = (depth) => (depth === 0 ? part("text/plain", "Deep") : multi("mixed", nest(depth - 1)));
  for (const depth of [LIMITS.mimeDepth + 1, 300]) {
    const deep = await read(nest(depth));
    assert.deepEqual([deep.from[0], deep.snippet], ["ada@one.test", ""]);
    assert.match((await partsOf(deep)).note, /too deeply|could not describe/);
  }
  assert.equal((await read(nest(LIMITS.mimeDepth))).snippet, "Deep");

  const wide = await read(multi("mixed", part("text/plain", "Many"), ...Array(3000).fill(image("a.png"))));
  assert.deepEqual([wide.snippet, wide.files.length], ["Many", LIMITS.mimeParts - 1]);
  assert.match((await partsOf(wide)).note, /first 1000 parts/);
});

it("shows a message whose headers are larger than a response may be, and its neighbours", async () => {
  const other = await dovecot.addUser();
  const filler = `References: ${`<${"x".repeat(900)}@x.test>\r\n `.repeat(1000)}<y@x.test>`;
  for (const raw of [
    note("before"),
    rawMail("From: Big <big@x.test>", Array(20).fill(filler), "", "x"),
    note("after"),
  ]) {
    await other.append("INBOX", raw);
  }
  const { messages } = await reader(imap.open(other.account)).sync();
  assert.deepEqual(
    messages.map(({ from }) => from[1]),
    ["Ada", "Big", "Ada"],
  );
  assert.match(messages[1].note, /too large/);
});

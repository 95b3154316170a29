import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatParty, readRecipients } from "../../mobile/src/mail/addresses.js";
import { draftProblems, outgoingMessage } from "../../mobile/src/mail/drafts.js";
import { oneLine } from "../../mobile/src/mail/text.js";

const read = (typed) => {
  const { recipients, invalid } = readRecipients(typed);
  return [
    ...recipients.map(({ name, address }) => `${name}|${address}`),
    ...invalid.map((text) => `!${text}`),
  ];
};
const draft = (fields) => ({
  to: "",
  cc: "",
  bcc: "",
  subject: "",
  bodyHtml: "",
  quoteHtml: "",
  attachments: [],
  ...fields,
});

test("recipients are read however they are separated, spaced or pasted", () => {
  for (const typed of [
    "ada@one.test,bo@two.test",
    " ADA@One.Test ; bo@two.test; ",
    "ada@one.test bo@two.test",
    "ada@one.test\r\nbo@two.test\n",
    "<ada@one.test>,, mailto:bo@two.test",
    "\u200bada@one.test，\u00a0bo@two.test",
    "ada@one.test <ada@one.test>\tbo@two.test",
  ]) {
    assert.deepEqual(read(typed), ["|ada@one.test", "|bo@two.test"], typed);
  }
});

test("names may be bare, quoted, or hold an unquoted comma", () => {
  assert.deepEqual(read('Ada Lind <ada@one.test>, "Ek, Bo" <bo@two.test>; Rao, Uma <uma@three.test>'), [
    "Ada Lind|ada@one.test",
    "Ek, Bo|bo@two.test",
    "Rao, Uma|uma@three.test",
  ]);
});

test("what is no address is named, never dropped", () => {
  assert.deepEqual(read("ada, bo@two.test"), ["|bo@two.test", "!ada"]);
  assert.deepEqual(read("ada@one.test, bo"), ["|ada@one.test", "!bo"]);
  assert.deepEqual(read("ada@one"), ["!ada@one"]);
  assert.deepEqual(read("ada@one..test a@b@c.test"), ["!ada@one..test", "!a@b@c.test"]);
  assert.deepEqual(read("ada.one.test, Bo <bo@two.test>"), ["Bo|bo@two.test", "!ada.one.test"]);
  assert.deepEqual(read("ada@one.test, bo, Cy Ek <cy@two.test>, "), [
    "|ada@one.test",
    "Cy Ek|cy@two.test",
    "!bo",
  ]);
});

test("any name survives being put in a field and read back", () => {
  const name = fc.string({ unit: fc.constantFrom(..."ab É,;<>\"'@\\.()，") }).map(oneLine);
  fc.assert(
    fc.property(name, name, (first, second) => {
      const typed = [formatParty(["ada@one.test", first]), formatParty(["bo@two.test", second])].join(", ");
      assert.deepEqual(read(typed), [`${first}|ada@one.test`, `${second}|bo@two.test`]);
    }),
    { seed: 3, numRuns: 500 },
  );
});

test("a draft needs a recipient, valid addresses and at most 25 MB", () => {
  const file = (megabytes) => ({ sizeBytes: megabytes * 2 ** 20 });
  assert.deepEqual(draftProblems(draft({ bcc: "ada@one.test", attachments: [file(20), file(5)] })), {});
  assert.deepEqual(draftProblems(draft({ to: " , " })), { to: "Add at least one recipient" });
  assert.deepEqual(draftProblems(draft({ to: "ada@one.test", cc: "bo@" })), {
    cc: "“bo@” is not an email address",
  });
  assert.match(
    draftProblems(draft({ to: "ada@one.test", attachments: [file(20), file(6)] })).attachments,
    /25 MB/,
  );
  const crowd = Array.from({ length: 501 }, (_, index) => `p${index}@one.test`).join();
  assert.match(draftProblems(draft({ to: crowd })).to, /at most 500/);
});

test("an address typed twice is sent to once, and the signature stays text", () => {
  const identity = { name: "Me", email: "me@mail.test", signature: "<b>Me</b>\nOslo" };
  const message = outgoingMessage(draft({ to: "ada@one.test", cc: "ADA@one.test, bo@two.test" }), identity);
  assert.deepEqual(message.cc, [{ name: "", address: "bo@two.test" }]);
  assert.match(message.html, /&lt;b&gt;Me&lt;\/b&gt;<br>Oslo/);
});

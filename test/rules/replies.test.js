import assert from "node:assert/strict";
import { test } from "node:test";
import { forwardFields, replyFields, replyIdentity } from "../../mobile/src/mail/replies.js";

const [ada, bo, cy, me, alias] = [
  "ada@one.test",
  "bo@two.test",
  "cy@three.test",
  "me@mail.test",
  "shop@mail.test",
].map((address) => [address, ""]);
const message = (envelope, direction = "in") => ({ envelope, direction, subject: "Plan", date: 0 });
const recipients = (original, toAll) => {
  const { to, cc } = replyFields(original, null, [me[0], alias[0]], toAll);
  return [to, cc];
};

test("reply goes to the sender, or to Reply-To", () => {
  assert.deepEqual(recipients(message({ from: ada, to: [me, bo] })), [ada[0], ""]);
  assert.deepEqual(recipients(message({ from: ada, replyTo: [cy], to: [me] })), [cy[0], ""]);
});

test("reply all keeps everyone once, but the user and those in Bcc", () => {
  const original = message({
    from: ada,
    to: [alias, bo, ada],
    cc: [me, cy, bo],
    bcc: [["x@hidden.test", ""]],
  });
  assert.deepEqual(recipients(original, true), [`${ada[0]}, ${bo[0]}`, cy[0]]);
});

test("replying to one's own mail writes to its recipients, a web form's writer, or oneself", () => {
  assert.deepEqual(recipients(message({ from: me, to: [ada], cc: [bo] }, "out"), true), [ada[0], bo[0]]);
  assert.deepEqual(recipients(message({ from: me, to: [me], replyTo: [cy] }, "out")), [cy[0], ""]);
  assert.deepEqual(recipients(message({ from: me, to: [me] }, "out")), [me[0], ""]);
});

test("an Exchange directory name is not offered as a recipient", () => {
  for (const address of ["/o=org/ou=group/cn=kim", "imceaex-_o=org_cn=kim@corp.test", "root"]) {
    assert.deepEqual(recipients(message({ from: [address, "Kim"], to: [me] })), ["", ""]);
  }
});

test("the reply comes from the identity that received the mail", () => {
  const identities = [{ email: me[0], isDefault: true }, { email: alias[0] }];
  assert.equal(replyIdentity(message({ from: ada, to: [bo], cc: [alias] }), identities), identities[1]);
  assert.equal(replyIdentity(message({ from: alias, to: [me] }, "out"), identities), identities[1]);
  assert.equal(replyIdentity(message({ from: ada, to: [bo] }), identities), identities[0]);
});

test("a reply threads under the original and quotes it as text", () => {
  const references = Array.from({ length: 30 }, (_, index) => `r${index}`);
  const original = message({ from: [ada[0], "<Ada>"], messageId: "new", references });
  const fields = replyFields(original, { text: "<script>a</script>" }, [], false);
  assert.equal(fields.inReplyTo, "new");
  assert.deepEqual(fields.references, ["r0", ...references.slice(2), "new"]);
  assert.doesNotMatch(fields.quoteHtml, /<script>|<Ada>/);
  assert.match(fields.quoteHtml, /&lt;script&gt;a/);
});

test("a forward carries the headers and the body, but not Bcc", () => {
  const { subject, quoteHtml } = forwardFields(message({ from: me, to: [ada], bcc: [cy] }), {
    html: "<p>Hi</p>",
  });
  assert.equal(subject, "Fwd: Plan");
  assert.match(quoteHtml, /To: ada@one\.test.*<p>Hi<\/p>/);
  assert.doesNotMatch(quoteHtml, /three\.test/);
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestBackend } from "../../testkit/backend.js";
import { makeCertificate } from "../../testkit/certificates.js";
import { startSmtp } from "../../testkit/smtp.js";
import { apiAt } from "./support/api.js";
import { startEavesdropper, started, trustAuthority } from "./support/servers.js";

const backend = await started(startTestBackend({ env: { DEADLINE_MS: "4000" } }));
const api = apiAt(backend.url);
const login = { username: "me@mail.test", password: "correct horse" };
const ca = makeCertificate({ name: "Test Authority" });

const testSmtp = async ({ port }, security, changes) =>
  (await api.post("/connect/smtp", { ...login, host: "localhost", port, security, ...changes })).body;

const testImap = async ({ port }, imapSecurity) =>
  (
    await api.post("/sessions", {
      ...login,
      email: login.username,
      imapHost: "localhost",
      imapPort: port,
      imapSecurity,
    })
  ).body;

test("SMTP gets no password when STARTTLS is stripped", async (t) => {
  const smtp = await started(startSmtp({ security: "none" }), t);
  assert.equal((await testSmtp(smtp, "starttls")).error.code, "tls_failed");
  assert.deepEqual(smtp.logins, []);
});

test("IMAP gets no password when STARTTLS is stripped", async (t) => {
  const imap = await started(startEavesdropper(), t);
  assert.equal((await testImap(imap, "starttls")).error.code, "tls_failed");
  assert.doesNotMatch(imap.heard(), /LOGIN|AUTHENTICATE/i);
});

test("IMAP gets no password behind an untrusted certificate", async (t) => {
  const certificate = makeCertificate();
  const imap = await started(startEavesdropper(certificate), t);
  assert.equal((await testImap(imap, "ssl")).error.certificate.fingerprint, certificate.fingerprint);
  assert.doesNotMatch(imap.heard(), /LOGIN|AUTHENTICATE/i);
});

test("a security setting that does not suit the SMTP port is named as the cause", async (t) => {
  const plain = await started(startSmtp({ security: "starttls" }), t);
  const ssl = await started(startSmtp({ security: "ssl" }), t);
  assert.equal((await testSmtp(plain, "ssl")).error.code, "tls_failed");
  assert.equal((await testSmtp(ssl, "starttls")).error.code, "tls_failed");
  assert.equal((await testSmtp(plain, "none")).error.code, "login_unsupported");
});

for (const security of ["ssl", "starttls"]) {
  test(`SMTP over ${security} logs in only once the certificate is trusted for that host and port`, async (t) => {
    const smtp = await started(startSmtp({ security }), t);
    const pin = { host: "localhost", port: smtp.port, fingerprint: smtp.fingerprint };
    const refusalWith = async (change) =>
      (await testSmtp(smtp, security, { trustedCertificates: [{ ...pin, ...change }] })).error.certificate;

    assert.deepEqual((await testSmtp(smtp, security)).error, {
      code: "certificate_untrusted",
      message: "The server's certificate is not trusted",
      detail: "It is self-signed",
      service: "smtp",
      certificate: { ...pin, subject: "localhost", issuer: "localhost", changed: false },
    });
    assert.equal((await refusalWith({ port: 1 })).changed, false);
    assert.equal((await refusalWith({ host: "other.test" })).changed, false);
    assert.equal((await refusalWith({ fingerprint: ca.fingerprint })).changed, true);
    assert.deepEqual(smtp.logins, []);

    const typed = { ...pin, fingerprint: pin.fingerprint.toLowerCase().replaceAll(":", "") };
    assert.deepEqual(await testSmtp(smtp, security, { trustedCertificates: [typed] }), { ok: true });
  });

  test(`SMTP over ${security} takes a known authority's certificate for the right name only`, async (t) => {
    trustAuthority(t, ca);
    const smtp = await started(startSmtp({ security, certificate: makeCertificate({ ca }) }), t);
    const { error } = await testSmtp(smtp, security, { host: "127.0.0.1" });
    assert.equal(error.detail, "It was not issued for 127.0.0.1");
    assert.equal(error.certificate.issuer, "Test Authority");
    assert.deepEqual(smtp.logins, []);
    assert.deepEqual(await testSmtp(smtp, security), { ok: true });
  });
}

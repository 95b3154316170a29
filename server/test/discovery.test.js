import assert from "node:assert/strict";
import { test } from "node:test";
import { makeCertificate } from "../../testkit/certificates.js";
import { startDovecot } from "../../testkit/dovecot.js";
import { startSmtp } from "../../testkit/smtp.js";
import { preferred } from "../src/services/discovery/preferred.js";
import { ca, certificateFor, searchDomain, srv, startSite } from "./support/domain.js";
import { startEavesdropper, startSilentServer, started, trustAuthority } from "./support/servers.js";

const configFile = (servers) =>
  `<?xml version="1.0"?><clientConfig><emailProvider id="firm.org">${servers}</emailProvider></clientConfig>`;
const entry = (type, host, port, socketType, username = "%EMAILADDRESS%") => {
  const tag = type === "smtp" ? "outgoingServer" : "incomingServer";
  return `<${tag} type="${type}"><hostname>${host}</hostname><port>${port}</port>
    <socketType>${socketType}</socketType><username>${username}</username></${tag}>`;
};
const CONFIG = configFile(
  entry("pop3", "in.firm.org", 995, "SSL") +
    entry("imap", "in.firm.org", 143, "plain") +
    entry("imap", " IN.%EMAILDOMAIN% ", 1993, "SSL", "CORP\\%EMAILLOCALPART%") +
    entry("smtp", "out.firm.org", 2587, "starttls"),
);
const FROM_CONFIG = "CORP\\ada in.firm.org 1993 ssl out.firm.org 2587 starttls";
const MAIL_HOSTS = ["in.firm.org", "out.firm.org"];

const withSite = async (t, name, handler, { hosts = [], ...rest } = {}) => {
  trustAuthority(t, ca);
  const https = await started(startSite(certificateFor(name), handler), t);
  return searchDomain(t, { hosts: [name, ...MAIL_HOSTS, ...hosts], servers: { https }, ...rest });
};

test("SRV records give the servers, by priority and preferring SSL", async (t) => {
  const records = [
    srv("_imap", "in.firm.org", 143),
    srv("_imaps", "out.firm.org", 993, 20),
    srv("_imaps", "IN.firm.org", 1993, 10),
    srv("_imaps", "gone.firm.org", 993, 5),
    srv("_submissions", ".", 0),
    srv("_submission", "out.firm.org", 587),
  ];
  const { found } = await searchDomain(t, { hosts: MAIL_HOSTS, records });
  assert.equal(found, "ada@firm.org in.firm.org 1993 ssl out.firm.org 587 starttls");
});

test("a record that names a private or reserved host is passed over", async (t) => {
  const records = [srv("_imaps", "nas.firm.org", 993), srv("_imap", "mail.one.test", 143)];
  const { found, asked } = await searchDomain(t, { blocked: ["nas.firm.org"], records });
  assert.equal(found, null);
  assert.doesNotMatch(asked.join(), /one\.test/);
});

test("a record that names a known provider brings its notice and its SMTP server", async (t) => {
  const search = (host) => searchDomain(t, { hosts: [host], records: [srv("_imaps", host, 993)] });
  const { found, provider } = await search("imap.fastmail.com");
  assert.equal(found, "ada@firm.org imap.fastmail.com 993 ssl smtp.fastmail.com 465 ssl");
  assert.match(provider.notice, /app password/);
  assert.equal((await search("outlook.office365.com")).provider.unsupported, true);
});

for (const [host, path] of [
  ["autoconfig.firm.org", "/mail/config-v1.1.xml"],
  ["firm.org", "/.well-known/autoconfig/mail/config-v1.1.xml"],
]) {
  test(`reads https://${host}${path}, leaving out POP and unprotected servers`, async (t) => {
    const serve = (req, res) => res.end(req.url === `${path}?emailaddress=ada%40firm.org` ? CONFIG : "");
    assert.equal((await withSite(t, host, serve)).found, FROM_CONFIG);
  });
}

test("SRV records come before the autoconfig file, which fills what they lack", async (t) => {
  const records = [srv("_imap", "in.firm.org", 143)];
  const { found } = await withSite(t, "firm.org", (_req, res) => res.end(CONFIG), { records });
  assert.equal(found, "ada@firm.org in.firm.org 143 starttls out.firm.org 2587 starttls");
});

test("an autoconfig file behind an untrusted certificate is not read", async (t) => {
  const https = await started(
    startSite(makeCertificate({ name: "firm.org" }), (_req, res) => res.end(CONFIG)),
    t,
  );
  assert.equal(
    (await searchDomain(t, { hosts: ["firm.org", ...MAIL_HOSTS], servers: { https } })).found,
    null,
  );
});

test("a redirect is followed only over HTTPS, to a host that the guard allows", async (t) => {
  trustAuthority(t, ca);
  const target = await started(
    startSite(certificateFor("host.org"), (_req, res) => res.end(CONFIG)),
    t,
  );
  const redirect = (scheme) => (_req, res) =>
    res.writeHead(302, { Location: `${scheme}://host.org:${target.port}/` }).end();

  assert.equal((await withSite(t, "firm.org", redirect("https"), { blocked: ["host.org"] })).found, null);
  assert.equal((await withSite(t, "firm.org", redirect("http"), { hosts: ["host.org"] })).found, null);
  assert.equal(target.connections(), 0);
  assert.equal(
    (await withSite(t, "firm.org", redirect("https"), { hosts: ["host.org"] })).found,
    FROM_CONFIG,
  );
});

const USELESS_ANSWERS = {
  "a web page": (_req, res) => res.end("<html><body><p>Welcome<br></html>"),
  "an oversized file": (_req, res) => res.end(CONFIG + " ".repeat(100_000)),
  "a redirect loop": (_req, res) => res.writeHead(301, { Location: "/" }).end(),
  "only unprotected servers": (_req, res) => res.end(configFile(entry("imap", "in.firm.org", 143, "plain"))),
};
for (const [name, handler] of Object.entries(USELESS_ANSWERS)) {
  test(`finds nothing in ${name}`, async (t) => {
    assert.equal((await withSite(t, "firm.org", handler)).found, null);
  });
}

test("the usual names are tried without a login, past ports that stay silent", async (t) => {
  const imaps = await started(startEavesdropper(makeCertificate()), t);
  const submission = await started(startSmtp({ security: "starttls" }), t);
  const silent = await started(startSilentServer(), t);
  const servers = { imaps, submission, smtps: silent, https: silent };

  const { found } = await searchDomain(t, { hosts: ["mail.firm.org", "autoconfig.firm.org"], servers });
  assert.equal(
    found,
    `ada@firm.org mail.firm.org ${imaps.port} ssl mail.firm.org ${submission.port} starttls`,
  );
  assert.doesNotMatch(imaps.heard(), /LOGIN|AUTHENTICATE/i);
  assert.deepEqual(submission.logins, []);
});

test("of several names for one machine, the one on its certificate is chosen", async (t) => {
  const dovecot = await started(startDovecot({ certificate: certificateFor("mx1.firm.org") }), t);
  trustAuthority(t, ca);
  const { found } = await searchDomain(t, {
    hosts: ["imap.firm.org", "mail.firm.org", "mx1.firm.org"],
    records: [{ name: "firm.org", type: "MX", data: { preference: 1, exchange: "mx1.firm.org" } }],
    servers: { imap: dovecot },
  });
  assert.equal(found, `ada@firm.org mx1.firm.org ${dovecot.port} starttls`);
});

test("a server without TLS is never suggested", async (t) => {
  const imap = await started(startEavesdropper(), t);
  assert.equal((await searchDomain(t, { hosts: ["imap.firm.org"], servers: { imap } })).found, null);
  assert.equal(imap.connections(), 1);
});

test("neither a private host nor another firm's mail exchanger is probed", async (t) => {
  const imaps = await started(startEavesdropper(makeCertificate()), t);
  const records = [{ name: "firm.org", type: "MX", data: { preference: 1, exchange: "filter.org" } }];
  await searchDomain(t, { hosts: ["filter.org"], blocked: ["imap.firm.org"], records, servers: { imaps } });
  assert.equal(imaps.connections(), 0);
});

test("a better source that answers later still wins, and a silent one is not waited for", async () => {
  const later = new Promise((resolve) => setImmediate(resolve, "better"));
  const worse = Promise.resolve("worse");
  assert.equal(await preferred([Promise.reject(new Error("None")), later, worse], 60_000), "better");
  assert.equal(await preferred([new Promise(() => {}), worse], 1), "worse");
  assert.equal(await preferred([Promise.resolve(undefined)], 60_000), null);
});

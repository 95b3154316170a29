import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestBackend } from "../../testkit/backend.js";
import { PROVIDERS } from "../src/services/discovery/providers.js";
import { apiAt } from "./support/api.js";
import { started } from "./support/servers.js";

const { url, dns } = await started(startTestBackend());

const discover = async (email) => {
  dns.asked.length = 0;
  return (await apiAt(url).post("/connect/discover", { email })).body;
};
const summaryOf = ({ settings }) => Object.values(settings).join(" ");

const TABLE = {
  "gmail.com": "ada@gmail.com imap.gmail.com 993 ssl smtp.gmail.com 465 ssl",
  "yahoo.co.uk": "ada@yahoo.co.uk imap.mail.yahoo.com 993 ssl smtp.mail.yahoo.com 465 ssl",
  "yahoo.co.jp": "ada imap.mail.yahoo.co.jp 993 ssl smtp.mail.yahoo.co.jp 465 ssl",
  "aim.com": "ada@aim.com imap.aol.com 993 ssl smtp.aol.com 465 ssl",
  "me.com": "ada imap.mail.me.com 993 ssl smtp.mail.me.com 587 starttls",
  "fastmail.fm": "ada@fastmail.fm imap.fastmail.com 993 ssl smtp.fastmail.com 465 ssl",
  "zohomail.eu": "ada@zohomail.eu imap.zoho.eu 993 ssl smtp.zoho.eu 465 ssl",
  "zohocloud.ca": "ada@zohocloud.ca imap.zohocloud.ca 993 ssl smtp.zohocloud.ca 465 ssl",
  "gmx.de": "ada@gmx.de imap.gmx.net 993 ssl mail.gmx.net 465 ssl",
  "gmx.fr": "ada@gmx.fr imap.gmx.com 993 ssl mail.gmx.com 465 ssl",
  "web.de": "ada imap.web.de 993 ssl smtp.web.de 587 starttls",
  "ya.ru": "ada@ya.ru imap.yandex.com 993 ssl smtp.yandex.com 465 ssl",
  "bk.ru": "ada@bk.ru imap.mail.ru 993 ssl smtp.mail.ru 465 ssl",
  "foxmail.com": "ada@foxmail.com imap.qq.com 993 ssl smtp.qq.com 465 ssl",
  "126.com": "ada@126.com imap.126.com 993 ssl smtp.126.com 465 ssl",
  "pm.me": "ada@pm.me 127.0.0.1 1143 starttls 127.0.0.1 1025 starttls",
};

test("the table answers for each provider without asking DNS", async () => {
  for (const [domain, expected] of Object.entries(TABLE)) {
    const found = await discover(` Ada@${domain.toUpperCase()} `);
    assert.equal(summaryOf(found), expected);
    assert.equal(found.provider.unsupported, false);
    assert.deepEqual(dns.asked, []);
  }
});

test("no domain is in the table twice", () => {
  const domains = PROVIDERS.flatMap((provider) => provider.domains);
  assert.equal(new Set(domains).size, domains.length);
});

test("a provider's demands are stated before any login", async () => {
  assert.match((await discover("ada@gmail.com")).provider.notice, /app password/);
  assert.match((await discover("ada@163.com")).provider.notice, /Switch on IMAP.*authorisation code/);
  assert.match((await discover("ada@proton.me")).provider.notice, /Bridge/);
});

test("Microsoft is known by its domains and by its mail exchangers", async () => {
  dns.records.push(
    {
      name: "firm.org",
      type: "MX",
      data: { preference: 0, exchange: "firm-org.mail.protection.outlook.com" },
    },
    { name: "newer.org", type: "MX", data: { preference: 0, exchange: "newer-org.a-v1.mx.microsoft" } },
  );
  for (const domain of [
    "outlook.com",
    "hotmail.co.uk",
    "live.de",
    "firm.onmicrosoft.com",
    "firm.org",
    "newer.org",
  ]) {
    const { provider } = await discover(`ada@${domain}`);
    assert.equal(provider.unsupported, true, domain);
    assert.match(provider.notice, /^Microsoft accepts no passwords/);
  }
});

test("a hosted domain is known by one question about its best mail exchanger", async () => {
  const hosted = {
    "ASPMX.L.Google.com": "imap.gmail.com",
    "mx2.zoho.eu": "imappro.zoho.eu",
    "mx01.mail.icloud.com": "imap.mail.me.com",
  };
  for (const [exchange, imapHost] of Object.entries(hosted)) {
    const name = `${imapHost}.org`;
    dns.records.push(
      { name, type: "MX", data: { preference: 20, exchange: "old.mail.protection.outlook.com" } },
      { name, type: "MX", data: { preference: 10, exchange } },
    );
    const { settings } = await discover(`ada@${name}`);
    assert.deepEqual([settings.imapHost, settings.username], [imapHost, `ada@${name}`]);
    assert.deepEqual(dns.asked, [`MX ${name}`]);
  }
});

test("a name that merely ends like a provider's is not that provider", async () => {
  dns.records.push({
    name: "notgmail.com",
    type: "MX",
    data: { preference: 1, exchange: "mx.notgoogle.com" },
  });
  assert.deepEqual(await discover("ada@notgmail.com"), { settings: null, provider: null });
});

test("reserved names and addresses are never looked up", async () => {
  for (const domain of [
    "one.test",
    "a.b.example",
    "x.invalid",
    "localhost",
    "a.localhost",
    "example.com",
    "10.0.0.1",
  ]) {
    assert.deepEqual(await discover(`ada@${domain}`), { settings: null, provider: null });
    assert.deepEqual(dns.asked, []);
  }
});

test("an international domain is looked up in punycode", async () => {
  await discover("ada@Bücher.org");
  assert.equal(dns.asked[0], "MX xn--bcher-kva.org");
});

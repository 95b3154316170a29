#!/usr/bin/env node
/** Answers "does my server work?" without a phone: runs the app's own sync against the real backend and prints People. */
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { cleanHost } from "../common/inputRules.js";
import { forkBackend } from "./node/backendProcess.js";
import { assertSynced, timedConnect } from "./node/timedConnect.js";
import { ensureNodeSqlite } from "./setup/packages.js";

const USAGE = "Usage: node tools/people.js ACCOUNT.json [--db FILE]";

const readAccount = (file) => {
  const text = new TextDecoder().decode(readFileSync(file));
  try {
    return { ...JSON.parse(text) };
  } catch (error) {
    // The parser's own message quotes the file, which holds a password.
    throw new Error(`${file} is not valid JSON ${/at position \d+/.exec(error.message) ?? ""}`.trim());
  }
};

const report = async (account, file) => {
  ensureNodeSqlite();
  const scratch = mkdtempSync(join(tmpdir(), "grouped-mail-"));
  process.once("exit", () => rmSync(scratch, { recursive: true, force: true }));
  const hosts = [account.imapHost, account.smtpHost].map(cleanHost).filter(Boolean);
  const [backend, { openDevice }, { peopleReport }] = await Promise.all([
    forkBackend({ DATA_DIR: scratch, MAIL_ALLOW_HOSTS: hosts.join(","), LOG_LEVEL: "silent" }),
    import("./node/device.js"),
    import("./node/peopleReport.js"),
  ]);
  let device;
  try {
    device = await openDevice({
      apiUrl: backend.url,
      file: file ?? join(scratch, "mail.db"),
      filesDir: scratch,
    });
    const { id, ms } = await timedConnect(device.client, account);
    await device.client.sync.idle();
    await assertSynced(device.client, id);
    return { people: await peopleReport(device), ms };
  } finally {
    await device?.close();
    await backend.stop();
  }
};

const explain = ({ message, detail, service, certificate }) => {
  const lines = [message, detail, service && `(${service.toUpperCase()})`];
  if (certificate) {
    const { host, port, fingerprint, subject, issuer } = certificate;
    const pin = JSON.stringify([{ host, port, fingerprint }]);
    lines.push(`Subject: ${subject}`, `Issuer: ${issuer}`, `To trust it, add "trustedCertificates": ${pin}`);
  }
  return lines.filter(Boolean).join("\n");
};

process.once("SIGINT", () => process.exit(130));
process.once("SIGTERM", () => process.exit(143));
try {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { db: { type: "string" } } });
  if (positionals.length !== 1) throw new Error(USAGE);
  console.log(JSON.stringify(await report(readAccount(positionals[0]), values.db), null, 2));
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}

import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { chmodSync, existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import { makeCertificate } from "./certificates.js";
import { DEFAULT_FOLDERS, loginsConfig, mainConfig } from "./dovecot/config.js";
import { createUser } from "./dovecot/user.js";

const env = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin:/usr/local/sbin` };
const START_ATTEMPTS = 3;

const freePorts = async () => {
  const servers = [createServer(), createServer()];
  await Promise.all(servers.map((server) => once(server.listen(0, "127.0.0.1"), "listening")));
  const [port, sslPort] = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return { port, sslPort };
};

const greets = (port) =>
  new Promise((resolve) => {
    const socket = connect(port, "127.0.0.1");
    socket.on("error", () => resolve(false)).on("close", () => resolve(false));
    socket.once("data", () => {
      resolve(true);
      socket.destroy();
    });
  });

/** Resolves, once Dovecot answers, to a function that ends it. */
const launch = async (dir, options) => {
  writeFileSync(join(dir, "dovecot.conf"), mainConfig({ dir, ...options }));
  const child = spawn("dovecot", ["-F", "-c", join(dir, "dovecot.conf")], {
    env,
    detached: true,
    stdio: ["ignore", "ignore", "pipe"],
  });
  let complaint = "";
  child.stderr.on("data", (text) => (complaint += text));
  await once(child, "spawn").catch(() => {
    throw new Error("Dovecot is missing. Install Debian's dovecot-imapd.");
  });
  const exited = once(child, "exit");
  // Dovecot's own shutdown leaves its workers running for a while, so end its whole process group.
  const kill = () => process.kill(-child.pid, "SIGKILL");
  const interrupted = () => process.exit(1);
  process.on("exit", kill).on("SIGINT", interrupted).on("SIGTERM", interrupted);
  exited.then(() => process.off("exit", kill).off("SIGINT", interrupted).off("SIGTERM", interrupted));

  while (!existsSync(join(dir, "run", "master.pid")) || !(await greets(options.port))) {
    if (child.exitCode !== null) throw new Error(`Dovecot did not start: ${complaint}`);
    await sleep(15);
  }
  return async () => {
    if (child.exitCode === null && child.signalCode === null) kill();
    await exited;
    rmSync(join(dir, "run"), { recursive: true, force: true });
  };
};

/** Another process can take a free port before Dovecot binds it. */
const launchOnFreePorts = async (dir, options, attemptsLeft = START_ATTEMPTS) => {
  const ports = await freePorts();
  try {
    return { ports, end: await launch(dir, { ...options, ...ports }) };
  } catch (error) {
    if (attemptsLeft === 1) throw error;
    return launchOnFreePorts(dir, options, attemptsLeft - 1);
  }
};

/** A private Dovecot on loopback, with Maildir storage in a temporary folder. */
export const startDovecot = async ({ certificate = makeCertificate(), ...options } = {}) => {
  const dir = mkdtempSync(join(tmpdir(), "dovecot-"));
  chmodSync(dir, 0o755);
  ["logins", "home"].forEach((name) => mkdirSync(join(dir, name)));
  writeFileSync(join(dir, "logins.conf"), loginsConfig(dir));
  const storeCertificate = ({ key, cert }) => {
    writeFileSync(join(dir, "key.pem"), key);
    writeFileSync(join(dir, "cert.pem"), cert);
  };
  storeCertificate(certificate);

  let { ports, end } = await launchOnFreePorts(dir, options);
  const doveadm = async (...args) =>
    (await promisify(execFile)("doveadm", ["-c", join(dir, "dovecot.conf"), ...args], { env })).stdout;
  const opened = new Set();
  let userCount = 0;

  const dovecot = {
    ...ports,
    fingerprint: certificate.fingerprint,

    addUser: async (email = `user${++userCount}@mail.test`, password = "correct horse", extra = {}) =>
      createUser(
        { dir, port: ports.port, doveadm, opened },
        { email, password, folders: extra.folders ?? DEFAULT_FOLDERS },
      ),

    /** Restarts on the same ports, which ends every connection. */
    setCertificate: async (next) => {
      await end();
      storeCertificate(next);
      dovecot.fingerprint = next.fingerprint;
      end = await launch(dir, { ...options, ...ports });
    },

    stop: async () => {
      opened.forEach((client) => client.close());
      await end();
      rmSync(dir, { recursive: true, force: true, maxRetries: 5 });
    },
  };
  return dovecot;
};

import { createHash } from "node:crypto";
import { chownSync, mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ImapFlow } from "imapflow";
import { mailOwner } from "./config.js";

const makeOwnedDir = (path) => {
  mkdirSync(path, { recursive: true });
  chownSync(path, mailOwner.uid, mailOwner.gid);
};

const makeMaildir = (path) => ["", "cur", "new", "tmp"].forEach((part) => makeOwnedDir(join(path, part)));

/** Logged-in connections that play "another client", and `append` over one of them. */
export const otherClient = (options, opened) => {
  const client = async () => {
    const imap = new ImapFlow({
      logger: false,
      disableAutoIdle: true,
      disableCompression: true,
      ...options(),
    });
    // A kick or a restart ends these connections on purpose; a command in flight still rejects.
    imap.on("error", () => {});
    opened.add(imap);
    await imap.connect();
    return imap;
  };
  let appender;
  const append = async (folder, raw, { flags = [], date } = {}) => {
    const current = appender;
    if (!(await current)?.usable && appender === current) appender = client();
    return (await (await appender).append(folder, raw, flags, date && new Date(date))).uid;
  };
  return { client, append };
};

/** `folders` are ASCII names with "." between levels, as Maildir++ stores them. */
export const createUser = ({ dir, port, doveadm, opened }, { email, password, folders }) => {
  const id = createHash("md5").update(email.toLowerCase()).digest("hex");
  const maildir = join(dir, "home", id, "Maildir");
  makeOwnedDir(join(dir, "home", id));
  [maildir, ...folders.map((name) => join(maildir, `.${name}`))].forEach(makeMaildir);

  const storePassword = (value) =>
    writeFileSync(join(dir, "logins", id), JSON.stringify({ password: value }));
  storePassword(password);

  const user = {
    email,
    password,
    maildir,
    account: {
      email,
      username: email,
      password,
      imapHost: "127.0.0.1",
      imapPort: port,
      imapSecurity: "none",
    },
    ...otherClient(
      () => ({ host: "127.0.0.1", port, doSTARTTLS: false, auth: { user: email, pass: user.password } }),
      opened,
    ),

    /** Ends the user's connections, as a server restart would. */
    kick: async () => {
      const NOT_FOUND = 68;
      await doveadm("kick", email).catch((error) => error.code === NOT_FOUND || Promise.reject(error));
      while ((await doveadm("who", email)).includes("127.0.0.1"));
    },

    /** Also ends open connections. `account` keeps the old password, as a saved account would. */
    setPassword: async (value) => {
      user.password = value;
      storePassword(value);
      await user.kick();
    },

    /** Loses the folder's UID list, so that it gets a new UIDVALIDITY and new UIDs. */
    renumber: async (folder) => {
      await user.kick();
      const path = (await doveadm("mailbox", "path", "-u", email, folder)).trim();
      readdirSync(path)
        .filter((file) => /^dovecot(-uidlist|\.index|\.list\.index)/.test(file))
        .forEach((file) => rmSync(join(path, file)));
    },
  };
  return user;
};

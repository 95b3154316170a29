import assert from "node:assert/strict";
import { after, it } from "node:test";
import { startSimulator } from "../../../testkit/simulators/index.js";
import { note, reader, startMailboxes } from "./support.js";

const imap = startMailboxes();
after(() => imap.close());

/** `rolesWith(paths)` makes a user who has just those folders, and gives each one's role. */
const start = async (t, name, options) => {
  const server = await startSimulator(name, options);
  t.after(server.stop);
  const userWith = async (paths) => {
    const user = await server.addUser(undefined, undefined, { folders: [] });
    const client = await user.client();
    for (const path of paths) await client.mailboxCreate(path);
    return { user, client, ...reader(imap.open(user.account)) };
  };
  const rolesWith = async (paths) => {
    const folders = await (await userWith(paths)).mailbox.listFolders();
    return Object.fromEntries(folders.slice(1).map(({ name: shown, role }) => [shown, role]));
  };
  return { userWith, rolesWith };
};

it("finds roles by name in other languages, at the top level only", async (t) => {
  const { rolesWith } = await start(t, "dovecot", { specialUse: false });
  const expected = {
    "Gesendete Elemente": "sent",
    Brouillons: "drafts",
    Корзина: "trash",
    "Корзина/Old project": "trash",
    "Ongewenste e-mail": "spam",
    Bulk: "spam",
    "Clients/Archive": "other",
    "Sent to clients": "other",
  };
  assert.deepEqual(await rolesWith(Object.keys(expected)), expected);
});

it("lets a flag beat a name, even where SPECIAL-USE is not advertised", async (t) => {
  const specialUse = { Out: "Sent", Everything: "All" };
  const { userWith } = await start(t, "dovecot", { specialUse, capability: "IMAP4rev1 NAMESPACE" });
  const folders = await (await userWith(["Sent", "Out", "Everything"])).mailbox.listFolders();
  assert.deepEqual(folders.map(({ path, role, holdsAll }) => `${path} ${role} ${holdsAll}`).sort(), [
    "Everything other true",
    "INBOX inbox false",
    "Out sent false",
    "Sent other false",
  ]);
});

it("follows folders with awkward names under a prefix as they are made, renamed and removed", async (t) => {
  const { userWith } = await start(t, "courier");
  const { user, client, mailbox, subjects } = await userWith(['Büro.R&D "x" 50%']);
  const [, folder] = await mailbox.listFolders();
  assert.deepEqual([folder.path, folder.name], ['INBOX.Büro.R&D "x" 50%', 'Büro/R&D "x" 50%']);
  await user.append(folder.path, note("kept"));
  assert.deepEqual(await subjects(folder.path), ["kept"]);

  await client.mailboxRename(folder.path, "日本語");
  assert.deepEqual(
    (await mailbox.listFolders()).map(({ name }) => name),
    ["Inbox", "日本語"],
  );
  await assert.rejects(subjects(folder.path), { code: "folder_missing" });
  assert.deepEqual(await subjects("INBOX.日本語"), ["kept"]);
  await client.mailboxDelete("日本語");
  await assert.rejects(subjects("INBOX.日本語"), { code: "folder_missing" });
});

it("leaves out calendars and contacts on Exchange, in the mailbox's own language", async (t) => {
  const { rolesWith } = await start(t, "exchange", { roleFlags: true });
  const english = ["Calendar", "Calendar/Holidays", "Contacts", "Tasks", "Sent Items", "Work/Notes"];
  assert.deepEqual(await rolesWith(english), { "Sent Items": "sent", "Work/Notes": "other" });
  const dutch = ["Agenda", "Contactpersonen", "Taken", "Verwijderde items", "Tasks"];
  assert.deepEqual(await rolesWith(dutch), { "Verwijderde items": "trash", Tasks: "other" });
});

it("keeps folders of those names on other servers", async (t) => {
  const { rolesWith } = await start(t, "dovecot");
  assert.deepEqual(await rolesWith(["Calendar", "Tasks"]), { Calendar: "other", Tasks: "other" });
});

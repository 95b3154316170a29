/** What a person does on Person, Conversation, the compose sheet and Outbox. */
import PostalMime from "postal-mime";
import { addAccount, button, field, personRow } from "./app.js";
import { receive } from "./mail.js";

/** The button whose label begins with this name. */
export const row = (page, name) => page.getByRole("button", { name: new RegExp(`^${name},`) });

export const openPerson = async (page, user, mails, name = "Ada Lind") => {
  await receive(user, mails);
  await addAccount(page, user);
  await personRow(page, name).click();
};

/** Delivers Ada Lind's mail and opens the conversation of the last one. */
export const openConversation = async (page, user, mails) => {
  await openPerson(page, user, mails);
  await row(page, mails.at(-1).subject ?? "Hello").click();
};

export const tab = (page, name) => page.getByRole("tab", { name, exact: true });

export const cards = (page) => page.getByRole("article");

export const act = async (page, card, action) => {
  await button(card, "More actions").click();
  await button(page.getByRole("dialog"), action).click();
};

export const sheet = (page) => page.getByRole("dialog", { name: "Compose" });

/** Fills the open sheet's fields, by label. */
export const write = async (page, fields) => {
  for (const [label, text] of Object.entries(fields)) {
    if (label === "Cc") await button(sheet(page), "Cc/Bcc").click();
    await field(sheet(page), label).fill(text);
  }
};

export const compose = async (page, fields) => {
  await button(page, "Compose").click();
  await write(page, fields);
};

export const attach = async (page, files) => {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Attach").click()]);
  await chooser.setFiles(files);
};

export const parsed = ({ raw }) => PostalMime.parse(raw);

import { addAccount, button, chooseScope, expectPeople, personRow, swipe } from "./support/app.js";
import { expect, test } from "./support/fixtures.js";
import { ADA, BEN, onServer, receive } from "./support/mail.js";

const expectFolder = (user, folder, messages) => expect.poll(() => onServer(user, folder)).toEqual(messages);

test.beforeEach(async ({ page, user }) => {
  await receive(user, [
    { from: ADA, subject: "Old", flags: ["\\Seen"] },
    { from: ADA, subject: "New" },
    { from: BEN, subject: "Other" },
  ]);
  await addAccount(page, user);
  await expectPeople(page, ["Ben Okoro", "Ada Lind"]);
});

test("swiping marks read and stars", async ({ page, user }) => {
  await swipe(page, "Ada Lind", "Mark read");
  await swipe(page, "Ben Okoro", "Star");

  await expect(personRow(page, "Ada Lind")).not.toHaveAccessibleName(/unread/);
  await expect(personRow(page, "Ben Okoro")).toHaveAccessibleName(/1 unread, starred/);
  await expectFolder(user, "INBOX", { Old: ["\\Seen"], New: ["\\Seen"], Other: ["\\Flagged"] });
});

test("a swipe touches only the mail within the filters", async ({ page, user }) => {
  await button(page, "Unread").click();
  await swipe(page, "Ada Lind", "Archive");

  await expect(page.getByText("Archived 1 message")).toBeVisible();
  await expectFolder(user, "Archive", { New: [] });
  await expectFolder(user, "INBOX", { Old: ["\\Seen"], Other: [] });
});

test("deleting several asks with the count, and again before emptying them from Trash", async ({
  page,
  user,
}) => {
  const question = page.getByRole("dialog", { name: "Delete 2 messages?" });
  await swipe(page, "Ada Lind", "Delete");
  await button(question, "Cancel").click();
  await swipe(page, "Ada Lind", "Delete");
  await button(question, "Delete").click();
  await expectPeople(page, ["Ben Okoro"]);
  await expectFolder(user, "Trash", { Old: ["\\Seen"], New: [] });

  await chooseScope(page, `Trash in ${user.email}`);
  await swipe(page, "Ada Lind", "Delete");
  await button(page.getByRole("dialog", { name: "Delete 2 messages permanently?" }), "Delete").click();
  await expectFolder(user, "Trash", {});
  await expectFolder(user, "INBOX", { Other: [] });
});

test("a change made offline shows at once and reaches the server later", async ({ page, context, user }) => {
  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await swipe(page, "Ben Okoro", "Mark read");
  await expect(personRow(page, "Ben Okoro")).not.toHaveAccessibleName(/unread/);
  await expectFolder(user, "INBOX", { Old: ["\\Seen"], New: [], Other: [] });

  await context.setOffline(false);
  await expect(page.getByText("You're offline")).toBeHidden();
  await expectFolder(user, "INBOX", { Old: ["\\Seen"], New: [], Other: ["\\Seen"] });
});

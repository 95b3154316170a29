import { samplePdf } from "../testkit/mail.js";
import {
  addAccount,
  button,
  chooseScope,
  expectPeople,
  peopleRows,
  personRow,
  refresh,
} from "./support/app.js";
import { expect, test } from "./support/fixtures.js";
import { ADA, BEN, CLEO, receive } from "./support/mail.js";

const SEEN = ["\\Seen"];
const attachments = [{ filename: "plan.pdf", content: samplePdf() }];

test("Grouping by sender", async ({ page, user }) => {
  await receive(user, [
    { from: "Ada Lind <Ada@One.TEST>", subject: "First" },
    { from: ADA, subject: "Second", text: "See you at ten." },
  ]);
  await addAccount(page, user);

  await expect(personRow(page, "Ada Lind")).toHaveAccessibleName(/^Ada Lind, 2 unread, Second/);
  await expect(personRow(page, "Ada Lind")).toContainText("See you at ten.");
  await expectPeople(page, ["Ada Lind"]);
  await expect(page.getByText("1 person · 2 unread")).toBeVisible();
});

test("Attachments filter", async ({ page, user }) => {
  await receive(user, [{ from: ADA, attachments }, { from: BEN, attachments, flags: SEEN }, { from: CLEO }]);
  await addAccount(page, user);
  await expectPeople(page, ["Cleo Park", "Ben Okoro", "Ada Lind"]);

  await button(page, "Attachments").click();
  await expectPeople(page, ["Ben Okoro", "Ada Lind"]);
  await button(page, "Unread").click();
  await expectPeople(page, ["Ada Lind"]);

  await page.reload();
  await expect(button(page, "Unread")).toHaveAttribute("aria-pressed", "true");
  await button(page, "Starred").click();
  await expect(page.getByText("No messages match")).toBeVisible();
  await button(page, "Clear filters").click();
  await expectPeople(page, ["Cleo Park", "Ben Okoro", "Ada Lind"]);
});

test("Unified and single-account scope", async ({ page, user, newUser }) => {
  const second = await newUser();
  await receive(user, [{ from: ADA }]);
  await receive(second, [{ from: CLEO, folder: "Junk" }, { from: BEN }]);
  await addAccount(page, user);
  await addAccount(page, second);
  await expectPeople(page, ["Ben Okoro", "Ada Lind"]);

  await chooseScope(page, second.email);
  await expectPeople(page, ["Ben Okoro"]);
  await chooseScope(page, `Junk in ${second.email}`);
  await expectPeople(page, ["Cleo Park"]);

  const imap = await second.client();
  await imap.mailboxDelete("Junk");
  await refresh(page);
  await expect(button(page, `Show mail from: ${second.email}`)).toBeVisible();
  await expectPeople(page, ["Ben Okoro"]);
});

test("Contacts denied", async ({ page, user }) => {
  await addAccount(page, user);
  await expect(button(page, "Address book")).toBeDisabled();
  await expect(page.getByText("Allow contacts in Settings")).toBeVisible();
  await expect(page.getByText("No mail here")).toBeVisible();
});

test("search covers names, addresses, subjects and snippets", async ({ page, user }) => {
  await receive(user, [
    { from: ADA, subject: "Kiln firing" },
    { from: BEN, text: "Bring the ladder." },
    { from: CLEO },
  ]);
  await addAccount(page, user);

  const finds = { "PARK ": "Cleo Park", "two.test": "Ben Okoro", kiln: "Ada Lind", ladder: "Ben Okoro" };
  for (const [text, name] of Object.entries(finds)) {
    await page.getByRole("searchbox").fill(text);
    await expectPeople(page, [name]);
  }
  await button(page, "Clear search").click();
  await expect(peopleRows(page)).toHaveCount(3);
});

test("scrolling loads page after page", async ({ page, user }) => {
  await receive(
    user,
    Array.from({ length: 95 }, (_, index) => ({ from: `Writer ${index} <w${index}@one.test>` })),
  );
  await addAccount(page, user);
  await personRow(page, "Writer 94").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(personRow(page, "Writer 0")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test("new mail arrives on refresh and on the interval", async ({ page, user }) => {
  await page.clock.install();
  await receive(user, [{ from: ADA }]);
  await addAccount(page, user);
  await expectPeople(page, ["Ada Lind"]);

  await receive(user, [{ from: BEN }]);
  await refresh(page);
  await expectPeople(page, ["Ben Okoro", "Ada Lind"]);
  await expect(personRow(page, "Ben Okoro")).toContainText("Hello there.");
  await expect(button(page, "Refresh")).toBeEnabled();

  await receive(user, [{ from: CLEO }]);
  await page.clock.fastForward("15:00");
  await expectPeople(page, ["Cleo Park", "Ben Okoro", "Ada Lind"]);
});

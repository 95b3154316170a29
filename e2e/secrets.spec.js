import { addAccount, button, expectPeople, openSettings } from "./support/app.js";
import { expect, test } from "./support/fixtures.js";
import { ADA, receive } from "./support/mail.js";

/** Runs in the page: localStorage, the private file system with the database, and the secret store. */
const readStorage = async () => {
  const asText = (bytes) => new TextDecoder("latin1").decode(bytes);
  const readFolder = async (folder) => {
    let text = "";
    for await (const entry of folder.values()) {
      text +=
        entry.kind === "file" ? asText(await (await entry.getFile()).arrayBuffer()) : await readFolder(entry);
    }
    return text;
  };
  const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const store = await result(indexedDB.open("grouped-mail-secrets"));
  const secrets = await result(store.transaction("secrets").objectStore("secrets").getAll());
  return {
    local: JSON.stringify({ ...localStorage, ...sessionStorage }),
    database: await readFolder(await navigator.storage.getDirectory()),
    secrets: secrets.map(({ key, data }) => ({ extractable: key.extractable, text: asText(data) })),
  };
};

test("no password or token is stored in the clear, and none outlives its account", async ({
  page,
  user,
  backend,
}) => {
  await receive(user, [{ from: ADA }]);
  const syncing = page.waitForRequest("**/folders");
  await addAccount(page, user);
  const token = (await syncing).headers().authorization.replace("Bearer ", "");
  await expectPeople(page, ["Ada Lind"]);
  await openSettings(page);
  await expect(page.getByText("Up to date")).toBeVisible();

  // Read from another page of the same origin, once the app has let go of its files.
  await page.goto(`${backend.url}/health`);
  const { local, database, secrets } = await page.evaluate(readStorage);
  expect(local).toContain("syncIntervalMin");
  expect(database.includes("ada@one.test")).toBe(true);
  expect(secrets.map(({ extractable }) => extractable)).toEqual([false, false]);
  const everything = [local, database, ...secrets.map(({ text }) => text)].join();
  expect([user.password, token].filter((secret) => everything.includes(secret))).toEqual([]);

  await page.goto(backend.url);
  await openSettings(page);
  await button(page, `Delete account ${user.email}`).click();
  await button(page, "Delete").click();
  await expect(page.getByRole("heading", { name: "Grouped Mail" })).toBeVisible();
  await page.goto(`${backend.url}/health`);
  expect((await page.evaluate(readStorage)).secrets).toEqual([]);
});

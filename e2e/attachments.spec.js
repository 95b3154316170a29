import { readFile } from "node:fs/promises";
import { LIMITS } from "../common/limits.js";
import { samplePdf, samplePng } from "../testkit/mail.js";
import { button } from "./support/app.js";
import { expect, test } from "./support/fixtures.js";
import { openPerson, row, tab } from "./support/reading.js";

const OCTETS = "application/octet-stream";

const preview = async (page, user, attachment) => {
  await openPerson(page, user, [{ attachments: [attachment] }]);
  await tab(page, "Attachments List").click();
  await row(page, attachment.filename).click();
};

const watchRequests = (page, route) => {
  const urls = [];
  page.on("request", (request) => request.url().includes(route) && urls.push(request.url()));
  return urls;
};

test("Attachment browsing", async ({ page, user, context }) => {
  const downloads = watchRequests(page, "/attachments/");
  const attachments = [
    { filename: "photo.png", content: samplePng() },
    { filename: "plan.pdf", content: samplePdf() },
  ];
  await openPerson(page, user, [{ attachments }]);
  await tab(page, "Attachments List").click();
  await expect(row(page, "plan.pdf")).toContainText(/B · .*2024 · Received/);

  await tab(page, "Attachments Grid").click();
  const thumbnail = page.getByAltText("Thumbnail of photo.png");
  await expect.poll(() => thumbnail.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await expect(button(page, "plan.pdf")).toContainText("PDF");
  expect(downloads).toEqual([]);

  await button(page, "plan.pdf").click();
  await expect(page.getByRole("heading", { name: "plan.pdf" })).toBeVisible();
  const shown = await page.locator("iframe[title='plan.pdf']").evaluate(async ({ src }) => {
    const blob = await (await fetch(src)).blob();
    return { type: blob.type, size: blob.size };
  });
  expect(shown).toEqual({ type: "application/pdf", size: samplePdf().length });
  expect(context.pages()).toHaveLength(1);
});

test("the grid asks for the thumbnails of visible tiles only", async ({ page, user }) => {
  const thumbnails = watchRequests(page, "/thumbnails/");
  const attachments = Array.from({ length: 60 }, (_, index) => ({
    filename: `${index}.png`,
    content: samplePng(),
  }));
  await openPerson(page, user, [{ attachments }]);
  await tab(page, "Attachments Grid").click();
  await expect(page.getByAltText("Thumbnail of 11.png")).toBeAttached();
  await page.waitForLoadState("networkidle");
  expect(thumbnails.length).toBeLessThanOrEqual(18);

  await button(page, "30.png").scrollIntoViewIfNeeded();
  await expect(page.getByAltText("Thumbnail of 30.png")).toBeAttached();
});

test("an image zooms on a double tap, even when its type is only in its name", async ({ page, user }) => {
  await preview(page, user, { filename: "SCAN.PNG", contentType: OCTETS, content: samplePng() });
  const zoomed = page.getByTestId("zoomed");
  await expect(zoomed.getByAltText("SCAN.PNG")).toBeAttached();
  await zoomed.dblclick({ delay: 20 });
  await expect.poll(async () => (await zoomed.boundingBox()).width).toBe(390 * 2.5);
});

test("a long text file is read as it is scrolled", async ({ page, user }) => {
  const content = Array.from({ length: 20_000 }, (_, index) => `Zeile ${index}: größer`).join("\n");
  await preview(page, user, { filename: "log.txt", content: Buffer.from(content) });
  await expect(page.getByText("Zeile 0: größer")).toBeVisible();
  await expect(page.getByText("Zeile 2000: größer")).toHaveCount(0);

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 15_000);
    expect(await page.getByText("Zeile 2000: größer").count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test("a file that could run is not previewed, and is shared as inert bytes", async ({ page, user }) => {
  const content = '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>';
  await preview(page, user, { filename: "logo.svg", contentType: "image/svg+xml", content });
  await expect(page.getByText("Preview not available")).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Share").click()]);
  expect(download.suggestedFilename()).toBe("logo.svg");
  expect(await readFile(await download.path(), "utf8")).toBe(content);
  const type = await page.evaluate(async (url) => (await (await fetch(url)).blob()).type, download.url());
  expect(type).toBe(OCTETS);
});

test("a file over 25 MB is downloaded only after Download anyway?", async ({ page, user }) => {
  const downloads = watchRequests(page, "/attachments/");
  const content = Buffer.alloc(LIMITS.downloadWithoutAskingBytes + 2 ** 20);
  await preview(page, user, { filename: "big.zip", content });
  await expect(page.getByText("Download anyway?")).toBeVisible();
  expect(downloads).toEqual([]);

  const held = new Promise((resolve) => page.route("**/attachments/*", resolve, { times: 1 }));
  await button(page, "Download").click();
  await expect(page.getByRole("progressbar", { name: "Downloading" })).toBeVisible();
  await (await held).continue();
  await expect(page.getByText("Preview not available")).toBeVisible();
  await button(page, "Back").click();
  await row(page, "big.zip").click();
  await expect(page.getByText("Preview not available")).toBeVisible();
  expect(downloads).toHaveLength(1);
});

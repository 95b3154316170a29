import { once } from "node:events";
import { createServer } from "node:http";
import { samplePng } from "../testkit/mail.js";
import { button } from "./support/app.js";
import { expect, test as base } from "./support/fixtures.js";
import { openConversation } from "./support/reading.js";

const IMAGES = ["/img", "/srcset", "/background", "/css-url", "/inline-css-url", "/poster", "/svg-image"];
const OTHERS = ["/import", "/font", "/video", "/audio", "/frame", "/object", "/link", "/script", "/ran"];

const remoteMail = (url) => `<html><head>
  <link rel="stylesheet" href="${url}/link"><script src="${url}/script"></script>
  <style>
    @import url("${url}/import");
    @font-face { font-family: Remote; src: url("${url}/font"); }
    .styled { font-family: Remote; background: url("${url}/css-url"); }
  </style></head><body>
  <p class="styled">Full of references</p>
  <p style="background-image: url('${url}/inline-css-url')"><a href="${url}/clicked">A link</a></p>
  <img alt="Remote" src="${url}/img"><img srcset="${url}/srcset 1x"><img alt="Embedded" src="cid:logo">
  <table background="${url}/background"><tr><td>Cell</td></tr></table>
  <video src="${url}/video" poster="${url}/poster" preload="auto"></video><audio src="${url}/audio" preload="auto"></audio>
  <iframe src="${url}/frame"></iframe><object data="${url}/object"></object>
  <svg><image href="${url}/svg-image" width="9" height="9"/></svg>
  <script>new Image().src = "${url}/ran";</script>
  </body></html>`;

const withRefresh = (url) =>
  remoteMail(url).replace("<head>", `<head><meta http-equiv="refresh" content="0;url=${url}/refresh">`);

const CONTROLS = { "/control": remoteMail, "/control-with-refresh": withRefresh };

const test = base.extend({
  listener: async ({ started }, use) => {
    const paths = new Set();
    const server = createServer((request, response) => {
      paths.add(request.url);
      const control = CONTROLS[request.url];
      if (control) response.setHeader("Content-Type", "text/html");
      response.end(control?.(`http://${request.headers.host}`) ?? samplePng());
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    await started({ stop: () => server.close().closeAllConnections() });
    await use({ url: `http://127.0.0.1:${server.address().port}`, paths: () => [...paths].sort() });
  },
});

const mailFrame = (page) => page.getByTitle("Message body").contentFrame();

/** Whatever the mail asks for, it has asked for by the time that it has loaded and a later request is answered. */
const requestsOnceLoaded = async (page, listener) => {
  const text = mailFrame(page).getByText("Full of references");
  await expect.poll(() => text.evaluate((node) => node.ownerDocument.readyState)).toBe("complete");
  await page.evaluate((url) => fetch(`${url}/last`, { mode: "no-cors" }).then(() => {}), listener.url);
  return listener.paths().filter((path) => path !== "/last");
};

const open = (page, user, { url }) =>
  openConversation(page, user, [
    { html: withRefresh(url), attachments: [{ filename: "logo.png", content: samplePng(), cid: "logo" }] },
  ]);

test("the control: unsanitised, the same mail makes every request", async ({ context, listener }) => {
  const control = await context.newPage();
  const show = (path) => control.goto(listener.url + path, { waitUntil: "commit" });
  await show("/control");
  await expect.poll(listener.paths).toEqual(expect.arrayContaining([...IMAGES, ...OTHERS]));
  await show("/control-with-refresh");
  await expect.poll(listener.paths).toContain("/refresh");
});

test("mail makes no request until Load images, and then only for images", async ({
  page,
  user,
  listener,
}) => {
  const widthOf = (name) =>
    mailFrame(page)
      .getByAltText(name)
      .evaluate((image) => image.naturalWidth);
  await open(page, user, listener);
  expect(await requestsOnceLoaded(page, listener)).toEqual([]);
  expect(await widthOf("Embedded")).toBeGreaterThan(0);

  await button(page, "Load images").click();
  await expect.poll(listener.paths).toContain("/img");
  expect(IMAGES).toEqual(expect.arrayContaining(await requestsOnceLoaded(page, listener)));
  expect(await widthOf("Remote")).toBeGreaterThan(0);

  const [outside] = await Promise.all([
    page.context().waitForEvent("page"),
    mailFrame(page).getByText("A link").click(),
  ]);
  await expect(outside).toHaveURL(`${listener.url}/clicked`);
  await expect(mailFrame(page).getByText("Full of references")).toBeVisible();
});

test("the frame alone stops everything, should the sanitiser miss it", async ({ page, user, listener }) => {
  await page.route("**/messages/*", (route) =>
    route.fulfill({ json: { text: "", html: withRefresh(listener.url) } }),
  );
  await open(page, user, listener);
  expect(await requestsOnceLoaded(page, listener)).toEqual([]);
});

test("wide mail is shrunk to fit, and its frame is as tall as its content", async ({ page, user }) => {
  const html =
    '<table width="640" bgcolor="#eeeeee"><tr><td height="1000" style="min-width:640px">Wide</td></tr></table>';
  await openConversation(page, user, [{ html }]);
  await expect(mailFrame(page).getByText("Wide")).toBeVisible();

  const overflow = (root) => [root.scrollWidth - root.clientWidth, root.scrollHeight - root.clientHeight];
  await expect.poll(() => mailFrame(page).locator("html").evaluate(overflow)).toEqual([0, 0]);
  const { height } = await page.getByTitle("Message body").boundingBox();
  expect(height).toBeGreaterThan(450);
  expect(height).toBeLessThan(600);
});

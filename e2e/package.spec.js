import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { testSettings } from "../testkit/backend.js";
import { spawnServe } from "../tools/node/serveProcess.js";
import { ROOT } from "../tools/setup/shell.js";
import { addAccount, expectPeople, personRow } from "./support/app.js";
import { expect, test } from "./support/fixtures.js";
import { ADA, receive } from "./support/mail.js";
import { row } from "./support/reading.js";

test("the packed tarball installs in an empty folder and serves a working app", async ({
  page,
  user,
  started,
}) => {
  test.setTimeout(600_000);
  const folder = mkdtempSync(join(tmpdir(), "grouped-mail-install-"));
  const settings = await testSettings();
  await started({ stop: () => settings.remove().then(() => rmSync(folder, { recursive: true })) });

  // The package's settings, which npm hands to the scripts that it runs, must not reach the new folder.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^npm_(package|config_local_prefix)/.test(name)),
  );
  const npm = (cwd, ...args) => execFileSync("npm", args, { cwd, env, stdio: "pipe" });
  npm(ROOT, "pack", "--pack-destination", folder);
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, "package.json"), "{}");
  npm(folder, "install", "--prefer-offline", `./${tarball}`);

  const command = join(folder, "node_modules/.bin/grouped-mail");
  const { url } = await started(spawnServe(command, { cwd: folder, env: settings.env }));
  await receive(user, [{ from: ADA, subject: "Packed", html: "<p>It <b>works</b></p>" }]);
  await page.goto(url);
  await addAccount(page, user);
  await expectPeople(page, ["Ada Lind"]);
  await personRow(page, "Ada Lind").click();
  await row(page, "Packed").click();
  await expect(page.frameLocator("iframe").getByText("It works")).toBeVisible();
});

/** `npm test`: installs what the checks need, then runs all of them, or those named: `npm test -- lint node`. */
import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { ensureWebBuild, expoExport } from "./setup/expoExport.js";
import { CHROMIUM, DOVECOT, ensureNodeSqlite, ensurePrograms } from "./setup/packages.js";
import { ROOT, run } from "./setup/shell.js";

const shown = { stdio: ["ignore", "inherit", "inherit"] };

const testFilesIn = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((name) => name.endsWith(".test.js"))
    .map((name) => join(folder, name));

const CHECKS = {
  lint: () => {
    run("npx", ["eslint", "--max-warnings=0", "."], shown);
    run("npx", ["prettier", "--check", "**/*.js"], shown);
  },
  jest: () => run("npx", ["jest"], { ...shown, cwd: join(ROOT, "mobile") }),
  export: () => {
    const outDir = mkdtempSync(join(tmpdir(), "grouped-mail-export-"));
    try {
      expoExport(["ios", "android"], outDir, { EXPO_PUBLIC_API_URL: "https://backend.example" });
    } finally {
      rmSync(outDir, { recursive: true });
    }
  },
  browser: () => {
    ensurePrograms({ ...DOVECOT, ...CHROMIUM });
    ensureWebBuild();
    run("npx", ["playwright", "test"], shown);
  },
  node: () => {
    ensurePrograms(DOVECOT);
    const files = ["server/test", "test"].flatMap(testFilesIn);
    run(process.execPath, ["--test", "--test-reporter=spec", "--test-timeout=600000", ...files], shown);
  },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
const failed = [];
ensureNodeSqlite();
for (const name of names) {
  console.log(`\n== ${name}`);
  try {
    if (!CHECKS[name]) throw new Error(`No such check. There are: ${Object.keys(CHECKS).join(", ")}`);
    CHECKS[name]();
  } catch (error) {
    console.error(error.message);
    failed.push(name);
  }
}
if (failed.length) console.error(`\nFailed: ${failed.join(", ")}`);
process.exitCode = failed.length ? 1 : 0;

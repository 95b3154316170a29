#!/usr/bin/env node
/** The installed command: the backend and the built web version on one port. `--sample` adds the sample mailbox. */
import { fileURLToPath } from "node:url";
import { runBackend } from "../server/src/runBackend.js";

const options = process.argv.slice(2);
if (options.some((option) => option !== "--sample")) {
  console.error(
    "Usage: grouped-mail [--sample]\nSettings such as PORT and HOST come from the environment: see docs/backend.md.",
  );
  process.exit(options.includes("--help") ? 0 : 1);
}

const sample = options.length
  ? (await import("../server/src/mailbox/memory/index.js")).createStandIn()
  : undefined;
const { url } = await runBackend({
  sample,
  webDir: fileURLToPath(new URL("../mobile/dist", import.meta.url)),
});

console.log(`Grouped Mail is at ${url}`);
if (sample) console.log(`Sample mailbox: ${sample.login.email}, password ${sample.login.password}`);

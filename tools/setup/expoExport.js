import { readdirSync } from "node:fs";
import { join } from "node:path";
import { ROOT, run } from "./shell.js";
import { whenStale } from "./stamps.js";

const APP = join(ROOT, "mobile");
const WEB_DIR = join(APP, "dist");

export const expoExport = (platforms, outDir, env) =>
  run(
    "npx",
    [
      "expo",
      "export",
      ...platforms.flatMap((platform) => ["--platform", platform]),
      // React Native ships its Hermes compiler for Linux on x64 only.
      ...(process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : []),
      "--output-dir",
      outDir,
    ],
    { cwd: APP, env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1", ...env } },
  );

/** Builds the web version if its sources changed. It calls the backend that serves it. */
export const ensureWebBuild = (outDir = WEB_DIR) => {
  const topFiles = readdirSync(APP).filter((name) => /\.(c?js|css|json)$/.test(name));
  const paths = [
    "common",
    "mobile/src",
    "mobile/assets",
    "mobile/plugins",
    ...topFiles.map((name) => `mobile/${name}`),
  ];
  whenStale(join(outDir, ".source-stamp"), { paths: [...paths, "package-lock.json"] }, () =>
    expoExport(["web"], outDir, { EXPO_PUBLIC_API_URL: "" }),
  );
};

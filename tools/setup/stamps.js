import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./shell.js";

const filesIn = (path) =>
  statSync(join(ROOT, path)).isDirectory()
    ? readdirSync(join(ROOT, path))
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path];

/** Runs `make` unless the stamp file says that it last ran on these very inputs. */
export const whenStale = (stampFile, { paths, settings = [] }, make) => {
  const hash = createHash("sha256").update(JSON.stringify(settings));
  for (const path of paths.flatMap(filesIn)) hash.update(path).update(readFileSync(join(ROOT, path)));
  const stamp = hash.digest("hex");
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === stamp) return;
  make();
  writeFileSync(stampFile, stamp);
};

import { createWriteStream, existsSync, openAsBlob } from "node:fs";
import { copyFile, mkdir, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";

/** The app's file interface on a folder. A uri is a path. */
export const openFiles = (root) => {
  const prepared = async (key) => {
    await mkdir(dirname(join(root, key)), { recursive: true });
    return join(root, key);
  };
  return {
    find: async (key) => (existsSync(join(root, key)) ? join(root, key) : null),
    keep: async (key, uri) => copyFile(uri, await prepared(key)),
    remove: (key) => rm(join(root, key), { recursive: true, force: true }),
    formPart: ({ key, mimeType }) => openAsBlob(join(root, key), { type: mimeType }),
    download: async ({ key, url, headers, onProgress, signal }) => {
      const response = await fetch(url, { headers, signal });
      if (response.status !== 200) return { status: response.status, body: await response.text() };
      const path = await prepared(key);
      let bytes = 0;
      const counted = async function* (chunks) {
        for await (const chunk of chunks) {
          onProgress((bytes += chunk.length));
          yield chunk;
        }
      };
      await pipeline(response.body, counted, createWriteStream(`${path}.part`));
      await rename(`${path}.part`, path);
      return { status: 200 };
    },
  };
};

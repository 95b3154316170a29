/** A blob URL has the app's origin. With this type a browser never runs one as HTML or SVG. */
const INERT_TYPE = "application/octet-stream";

/** Key to `{ uri, blob }`, for each file that has been given a URL. */
const opened = new Map();

const store = () => caches.open("mail-files");
const pathOf = (key) => `/${key}`;
const isUnder = (path, folder) => path === folder || path.startsWith(`${folder.replace(/\/$/, "")}/`);

const write = async (key, body) =>
  (await store()).put(pathOf(key), new Response(body, { headers: { "Content-Type": INERT_TYPE } }));

const read = async (key) => (await (await store()).match(pathOf(key)))?.blob();

const counting = (onProgress) => {
  let bytes = 0;
  return new TransformStream({
    transform(chunk, controller) {
      controller.enqueue(chunk);
      bytes += chunk.byteLength;
      onProgress?.(bytes);
    },
  });
};

/** Downloaded and picked files, in Cache Storage, which stores a response whole or not at all. */
export const files = {
  find: async (key) => {
    const blob = await read(key);
    if (!blob) return null;
    if (!opened.has(key)) opened.set(key, { uri: URL.createObjectURL(blob), blob });
    return opened.get(key).uri;
  },

  download: async ({ key, url, headers, onProgress, signal }) => {
    const response = await fetch(url, { headers, signal, cache: "no-store" });
    if (response.status !== 200) return { status: response.status, body: await response.text() };
    await write(key, response.body.pipeThrough(counting(onProgress)));
    return { status: response.status };
  },

  keep: async (key, pickedUri) => write(key, await blobAt(pickedUri)),

  remove: async (keyOrFolder) => {
    const cache = await store();
    const doomed = (await cache.keys()).filter(({ url }) =>
      isUnder(new URL(url).pathname, pathOf(keyOrFolder)),
    );
    await Promise.all(doomed.map((request) => cache.delete(request)));
    for (const [key, { uri }] of opened) {
      if (!isUnder(key, keyOrFolder)) continue;
      URL.revokeObjectURL(uri);
      opened.delete(key);
    }
  },

  formPart: async ({ key, mimeType }) => {
    const blob = await read(key);
    if (!blob) throw new Error("An attached file is no longer on this device");
    return blob.slice(0, blob.size, mimeType);
  },
};

export const blobAt = async (uri) =>
  [...opened.values()].find((file) => file.uri === uri)?.blob ?? (await fetch(uri)).blob();

export const fileSize = async (uri) => (await blobAt(uri)).size;

export const readFileBytes = async (uri, start, length) =>
  new Uint8Array(await (await blobAt(uri)).slice(start, start + length).arrayBuffer());

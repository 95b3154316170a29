import * as fs from "node:fs";
import { get } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";

export const pathOf = (uri) => decodeURIComponent(uri.replace("file://", ""));

export const deviceRoot = fs.mkdtempSync(join(tmpdir(), "grouped-mail-device-"));

const listeners = new Set();
const requests = new Map();

/** Stands in for expo-file-system's native module, on a real folder, so that the library's JavaScript runs. */
export const nativeFileSystem = {
  cacheDirectory: `file://${deviceRoot}/cache/`,
  documentDirectory: `file://${deviceRoot}/documents/`,
  bundleDirectory: null,

  getInfoAsync: async (uri) => {
    const stats = fs.statSync(pathOf(uri), { throwIfNoEntry: false });
    return { exists: Boolean(stats), size: stats?.size };
  },
  readAsStringAsync: async (uri) => fs.readFileSync(pathOf(uri), "utf8"),
  makeDirectoryAsync: async (uri, { intermediates }) =>
    fs.mkdirSync(pathOf(uri), { recursive: intermediates }),
  deleteAsync: async (uri, { idempotent }) => fs.rmSync(pathOf(uri), { recursive: true, force: idempotent }),
  moveAsync: async ({ from, to }) => fs.renameSync(pathOf(from), pathOf(to)),
  copyAsync: async ({ from, to }) => fs.copyFileSync(pathOf(from), pathOf(to)),

  addListener: (_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },

  /** Like the phones, it writes whatever the status is, and leaves what it had when the connection breaks. */
  downloadResumableStartAsync: (url, uri, uuid, { headers }) =>
    new Promise((resolve, reject) => {
      const fail = (error) => requests.has(uuid) && reject(error);
      const request = get(url, { headers, agent: false }, (response) => {
        let totalBytesWritten = 0;
        response.on("data", ({ length }) => {
          totalBytesWritten += length;
          listeners.forEach((listener) => listener({ uuid, data: { totalBytesWritten } }));
        });
        const file = fs.createWriteStream(null, { fd: fs.openSync(pathOf(uri), "w") });
        pipeline(response, file).then(() => resolve({ uri, status: response.statusCode }), fail);
      });
      requests.set(uuid, request.on("error", fail));
    }),

  /** As on iOS, the cancelled download is never answered. */
  networkTaskCancelAsync: async (uuid) => {
    requests.get(uuid).destroy();
    requests.delete(uuid);
  },
};

/** The part of expo-file-system's `File` that the app uses. */
export class NativeFile {
  constructor(uri) {
    this.uri = uri;
  }

  open() {
    const bytes = fs.readFileSync(pathOf(this.uri));
    return {
      offset: 0,
      size: bytes.length,
      readBytes(length) {
        return Uint8Array.from(bytes.subarray(this.offset, (this.offset += length)));
      },
      close() {},
    };
  }
}

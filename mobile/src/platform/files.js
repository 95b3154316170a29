import { File } from "expo-file-system";
// Only the legacy API reports download progress, and copies without blocking the JavaScript thread.
import * as FileSystem from "expo-file-system/legacy";

/** The system may empty the cache at any time, so files that wait to be sent live in the documents folder. */
const uriOf = (key) =>
  `${/^outbox(\/|$)/.test(key) ? FileSystem.documentDirectory : FileSystem.cacheDirectory}mail/${key}`;

const erase = (uri) => FileSystem.deleteAsync(uri, { idempotent: true });

let scratchCount = 0;

/** Lends `fill` a scratch path beside the key's own, so that a file is never found half written. */
const withScratch = async (key, fill) => {
  const uri = uriOf(key);
  const scratch = `${uri}.${(scratchCount += 1)}.part`;
  await FileSystem.makeDirectoryAsync(uri.slice(0, uri.lastIndexOf("/")), { intermediates: true });
  try {
    return await fill(scratch, () => FileSystem.moveAsync({ from: scratch, to: uri }));
  } finally {
    await erase(scratch);
  }
};

/** Settles on abort by itself: iOS never answers for a task that was cancelled. */
const runDownload = (task, signal) =>
  new Promise((resolve, reject) => {
    const refuse = () => reject(signal.reason ?? new Error("The download was cancelled"));
    if (signal?.aborted) return refuse();
    const cancel = () => task.cancelAsync().then(refuse, refuse);
    signal?.addEventListener("abort", cancel);
    task
      .downloadAsync()
      .then((result) => (result ? resolve(result) : refuse()), reject)
      .finally(() => signal?.removeEventListener("abort", cancel));
  });

/** Downloaded and picked files, under keys that are relative paths. */
export const files = {
  find: async (key) => ((await FileSystem.getInfoAsync(uriOf(key))).exists ? uriOf(key) : null),

  download: ({ key, url, headers, onProgress, signal }) =>
    withScratch(key, async (scratch, commit) => {
      // A background session would wait for the network for days instead of failing.
      const options = { headers, sessionType: FileSystem.FileSystemSessionType.FOREGROUND };
      const task = FileSystem.createDownloadResumable(url, scratch, options, (progress) =>
        onProgress?.(progress.totalBytesWritten),
      );
      const { status } = await runDownload(task, signal);
      if (status !== 200) return { status, body: await FileSystem.readAsStringAsync(scratch) };
      await commit();
      return { status };
    }),

  keep: (key, pickedUri) =>
    withScratch(key, async (scratch, commit) => {
      await FileSystem.copyAsync({ from: pickedUri, to: scratch });
      await commit();
    }),

  remove: (keyOrFolder) => erase(uriOf(keyOrFolder)),

  formPart: async ({ key, mimeType }) => {
    if (!(await files.find(key))) throw new Error("An attached file is no longer on this device");
    return { uri: uriOf(key), name: "file", type: mimeType };
  },
};

export const fileSize = async (uri) => (await FileSystem.getInfoAsync(uri)).size;

/** Up to `length` bytes from `start`, without loading the rest of the file. */
export const readFileBytes = async (uri, start, length) => {
  const handle = new File(uri).open();
  try {
    const count = Math.min(length, handle.size - start);
    if (count <= 0) return new Uint8Array(0);
    handle.offset = start;
    return handle.readBytes(count);
  } finally {
    handle.close();
  }
};

import { getBody, saveBody, sourceOf } from "../db/bodies.js";
import { MailError } from "./errors.js";
import { fileKeys } from "./fileKeys.js";

/** Bodies, attachments and thumbnails: fetched when first opened, then kept. */
export const createContent = ({ store, sessions, files }, engine) => {
  const findSource = (messageId) => store.read((db) => sourceOf(db, messageId));

  /** Mail that has just been moved, here or elsewhere, is found again by a sync. */
  const fromSource = async (messageId, request) => {
    const source = await findSource(messageId);
    if (!source) throw new MailError("message_missing");
    try {
      return await request(source);
    } catch (error) {
      if (!["message_missing", "folder_missing", "folder_renumbered"].includes(error.code)) throw error;
      await engine.forAccount(source.accountId).sync();
      const found = await findSource(messageId);
      if (!found) throw new MailError("message_missing");
      return request(found);
    }
  };

  const download = (route, { messageId, partId }, options) =>
    fromSource(messageId, ({ accountId, ...query }) =>
      sessions.download(accountId, `/${route}/${encodeURIComponent(partId)}`, { ...options, query }),
    );

  const keyFor = async (kind, attachment) => {
    const source = await findSource(attachment.messageId);
    if (!source) throw new MailError("message_missing");
    return fileKeys[kind](source.accountId, attachment);
  };

  const findOrDownload = async (route, attachment, options) => {
    if (!(await files.find(options.key)))
      await download(route, attachment, { onProgress: () => {}, ...options });
    return files.find(options.key);
  };

  return {
    body: async (messageId) => {
      const kept = await store.read((db) => getBody(db, messageId));
      if (kept) return kept;
      const body = await fromSource(messageId, ({ accountId, uid, ...query }) =>
        sessions.call(accountId, `/messages/${uid}`, { query }),
      );
      await store.write((db) => saveBody(db, messageId, body));
      return body;
    },

    /** Makes sure that the attachment is stored under `key`. */
    fetchTo: (attachment, key) =>
      findOrDownload("attachments", attachment, { key, mimeType: attachment.mimeType }),

    attachments: {
      cached: async (attachment) => files.find(await keyFor("attachment", attachment)),

      open: async (attachment, { onProgress, signal } = {}) =>
        findOrDownload("attachments", attachment, {
          key: await keyFor("attachment", attachment),
          mimeType: attachment.mimeType,
          // The size is the server's estimate.
          onProgress: (bytes) => onProgress?.(Math.min(bytes / Math.max(attachment.sizeBytes, 1), 1)),
          signal,
        }),

      thumbnail: async (attachment, { signal } = {}) =>
        findOrDownload("thumbnails", attachment, {
          key: await keyFor("thumbnail", attachment),
          mimeType: "image/jpeg",
          signal,
        }),
    },
  };
};

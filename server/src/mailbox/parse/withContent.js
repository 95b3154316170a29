import { Readable, pipeline } from "node:stream";
import { ApiError } from "../../core/ApiError.js";
import { createHeaderParser } from "./headers.js";
import { readStructure } from "./structure.js";
import { transferDecoder } from "./transferEncoding.js";

const CHUNK_BYTES = 1024 * 1024;
const NOTHING = Buffer.alloc(0);
const RECENT_SENT = 200;

/** Adds the methods that every mailbox builds in the same way from its basic reads. */
export const withContent = (mailbox) => {
  const expectPresent = async ({ uid, ...place }) => {
    const live = await mailbox.findLive({ ...place, uids: [uid] });
    if (live.length === 0) throw new ApiError("message_missing");
  };

  /** Exchange can answer a FETCH with OK and no data, so a message that still exists is asked for twice. */
  const readOne = async (read, { uid, ...request }) => {
    for (let attempt = 1; attempt <= 2; attempt += 1) {
      let found;
      await read({ ...request, uids: [uid], onRow: (row) => (found = row) });
      if (found) return found;
      await expectPresent({ ...request, uid });
    }
    throw new ApiError("server_refused", { detail: "The server sent no data for this message" });
  };

  const structureOf = async (message) =>
    readStructure((await readOne(mailbox.readStructures, message)).bodyStructure);

  const readChunk = async (message, { section }, start) =>
    (await readOne(mailbox.readSections, { ...message, section, start, maxLength: CHUNK_BYTES })).bytes;

  /** After a short chunk: the server may cap what it sends at once, or its size may have been too high. */
  const readRest = async ({ uid, ...place }, { section }, start, first) => {
    let rest = NOTHING;
    const onRow = ({ bytes }) => (rest = bytes);
    await mailbox.readSections({ ...place, uids: [uid], section, start, maxLength: CHUNK_BYTES, onRow });
    // A server that ignores ranges sends the whole part again.
    return start === first.length && rest.equals(first) ? NOTHING : rest;
  };

  // A connection is taken for each chunk alone, so that a slow phone does not hold one.
  async function* chunksOf(message, part, first) {
    let [chunk, size] = [first, first.length];
    yield chunk;
    while (size !== part.encodedBytes && chunk.length > 0 && chunk.length <= CHUNK_BYTES) {
      if (chunk.length === CHUNK_BYTES) chunk = await readChunk(message, part, size);
      else chunk = size < part.encodedBytes ? await readRest(message, part, size, first) : NOTHING;
      size += chunk.length;
      yield chunk;
    }
    // Dovecot sends an empty chunk of a message that was just expunged. Exchange's sizes are only estimates.
    if (size < part.encodedBytes) await expectPresent(message);
  }

  return {
    ...mailbox,

    readParts: async (message) => {
      const { texts, htmls, images, note } = await structureOf(message);
      return { texts, htmls, images, note };
    },

    openPart: async ({ partId, ...message }) => {
      const part = (await structureOf(message)).parts.find((other) => other.partId === partId);
      if (!part) throw new ApiError("message_missing", { detail: "The message has no such part" });
      const first = part.encodedBytes > 0 ? await readChunk(message, part, 0) : NOTHING;
      const chunks = Readable.from(chunksOf(message, part, first), { objectMode: false });
      // The pipeline hands any error to the stream that is returned.
      return pipeline(chunks, transferDecoder(part.encoding), () => {});
    },

    /** Reads the newest headers, which works on every server and costs the same however large Sent is. */
    hasSent: async ({ messageId, signal }) => {
      const sent = (await mailbox.listFolders({ signal })).find(({ role }) => role === "sent");
      if (!sent) return false;
      const parse = createHeaderParser();
      const { rows } = await mailbox.readHeaders({
        ...{ folder: sent.path, sinceUid: 0, beforeUid: Infinity, limit: RECENT_SENT, signal },
        convert: ({ bytes }) => parse(bytes).messageId,
      });
      return rows.includes(messageId.replace(/[<>]/g, ""));
    },
  };
};

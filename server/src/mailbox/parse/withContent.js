import { Readable, pipeline } from "node:stream";
import { ApiError } from "../../core/ApiError.js";
import { createHeaderParser } from "./headers.js";
import { readStructure } from "./structure.js";
import { transferDecoder } from "./transferEncoding.js";

// Each chunk costs a round trip, so they grow for as long as the server sends them quickly.
const CHUNK_BYTES = 1024 * 1024;
const MAX_CHUNK_BYTES = 8 * CHUNK_BYTES;
const QUICK_CHUNK_MS = 1000;
const NO_CHUNK = { bytes: Buffer.alloc(0) };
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

  /** Gives the `bytes`, how many were `asked` for, and how many to ask for `next`. */
  const readChunk = async (message, { section }, start, asked) => {
    const startedAt = performance.now();
    const { bytes } = await readOne(mailbox.readSections, { ...message, section, start, maxLength: asked });
    const isQuick = performance.now() - startedAt < QUICK_CHUNK_MS;
    return { bytes, asked, next: isQuick ? Math.min(2 * asked, MAX_CHUNK_BYTES) : CHUNK_BYTES };
  };

  /** After a short chunk: the server may cap what it sends at once, or its size may have been too high. */
  const readRest = async ({ uid, ...place }, { section }, start, first) => {
    let rest = NO_CHUNK.bytes;
    const onRow = ({ bytes }) => (rest = bytes);
    await mailbox.readSections({ ...place, uids: [uid], section, start, maxLength: CHUNK_BYTES, onRow });
    // A server that ignores ranges sends the whole part again.
    const isRepeat = start === first.length && rest.equals(first);
    return isRepeat ? NO_CHUNK : { bytes: rest, asked: CHUNK_BYTES, next: CHUNK_BYTES };
  };

  // A connection is taken for each chunk alone, so that a slow phone does not hold one.
  async function* chunksOf(message, part, first) {
    let [chunk, size] = [first, first.bytes.length];
    yield chunk.bytes;
    while (size !== part.encodedBytes && chunk.bytes.length > 0 && chunk.bytes.length <= chunk.asked) {
      if (chunk.bytes.length === chunk.asked) chunk = await readChunk(message, part, size, chunk.next);
      else chunk = size < part.encodedBytes ? await readRest(message, part, size, first.bytes) : NO_CHUNK;
      size += chunk.bytes.length;
      yield chunk.bytes;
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
      const first = part.encodedBytes > 0 ? await readChunk(message, part, 0, CHUNK_BYTES) : NO_CHUNK;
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

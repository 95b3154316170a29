import pLimit from "p-limit";
import { LIMITS } from "../../../../common/limits.js";
import { readBytes } from "../../core/readBytes.js";

const AT_ONCE = 3;

/** Gives `{ bytes, cut }` by part id. The parts share the limit on a body, and earlier ones have first claim to it. */
export const downloadParts = async (mailbox, location, parts) => {
  const inTurn = pLimit(AT_ONCE);
  // Sizes are the server's estimates, so what has really arrived is counted too.
  let claimed = 0;
  let received = 0;

  const download = async ({ partId, sizeBytes }) => {
    const room = LIMITS.bodyBytes - Math.max(claimed, received);
    if (room <= 0) return [partId, { bytes: Buffer.alloc(0), cut: true }];
    claimed += sizeBytes;
    const read = await readBytes(await mailbox.openPart({ ...location, partId }), room);
    received += read.bytes.length;
    return [partId, read];
  };

  const distinct = new Map(parts.map((part) => [part.partId, part]));
  return new Map(await Promise.all([...distinct.values()].map((part) => inTurn(() => download(part)))));
};

import pLimit from "p-limit";
import sharp from "sharp";
import { LIMITS } from "../../../../common/limits.js";
import { ApiError } from "../../core/ApiError.js";
import { readBytes } from "../../core/readBytes.js";

const SIDE = 320;
const MAX_PIXELS = 64_000_000;
const MAX_SECONDS = 10;

// The format is told from the bytes, so this keeps SVG out whatever type the mail claims.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["Jpeg", "Png", "Nsgif", "Webp", "Heif"].map((name) => `VipsForeignLoad${name}Buffer`),
});
sharp.cache(false);

const inTurn = pLimit(2);

const shrink = (bytes) =>
  sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: "error", autoOrient: true })
    .timeout({ seconds: MAX_SECONDS })
    .resize(SIDE, SIDE, { fit: "cover", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 75 })
    .toBuffer();

export const makeThumbnail = async (mailbox, location) => {
  const { bytes, cut } = await readBytes(await mailbox.openPart(location), LIMITS.downloadWithoutAskingBytes);
  if (cut) throw new ApiError("no_thumbnail", { detail: "The file is too large" });

  return inTurn(async () => {
    location.signal.throwIfAborted();
    try {
      return await shrink(bytes);
    } catch {
      throw new ApiError("no_thumbnail");
    }
  });
};

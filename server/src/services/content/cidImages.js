import { randomUUID } from "node:crypto";
import { LIMITS } from "../../../../common/limits.js";
import { readBytes } from "./readBytes.js";
import { contentIdKey } from "./urls.js";

const NO_IMAGE = "data:,";
const RASTER = /^image\/(png|jpeg|gif|webp|bmp|avif)$/;

/**
 * The sanitiser puts `placeholders` where the HTML shows one of the message's `images`. `embed` then downloads just
 * those, and swaps in data URLs until the images shown add up to the limit on a body. Each use counts.
 */
export const cidImages = (mailbox, location, images) => {
  const prefix = `cid:${randomUUID()}-`;
  const pattern = new RegExp(`${prefix}(\\d+)`, "g");
  const placeholders = new Map(
    images.map(({ contentId }, index) => [contentIdKey(contentId), prefix + index]),
  );

  const download = async (html) => {
    const loaded = new Map();
    let room = LIMITS.bodyBytes;
    for (const index of new Set(Array.from(html.matchAll(pattern), (match) => match[1]))) {
      const { partId, mimeType, sizeBytes } = images[index];
      if (sizeBytes > room) continue;
      const { bytes, cut } = await readBytes(mailbox, { ...location, partId }, room);
      room -= bytes.length;
      // Browsers tell one raster format from another by content, so a wrong label does no harm, and SVG stays inert.
      const type = RASTER.test(mimeType) ? mimeType : "image/png";
      if (!cut)
        loaded.set(index, { size: bytes.length, url: `data:${type};base64,${bytes.toString("base64")}` });
    }
    return loaded;
  };

  const embed = async ({ html, htmlWithImages }) => {
    const loaded = await download(html);
    let leftOut = false;
    const fill = (text) => {
      let room = LIMITS.bodyBytes;
      return text.replace(pattern, (_, index) => {
        const image = loaded.get(index);
        if (!image || image.size > room) {
          leftOut = true;
          return NO_IMAGE;
        }
        room -= image.size;
        return image.url;
      });
    };
    return { html: fill(html), htmlWithImages: htmlWithImages && fill(htmlWithImages), leftOut };
  };

  return { placeholders, embed };
};

import { randomUUID } from "node:crypto";
import { LIMITS } from "../../../../common/limits.js";
import { downloadParts } from "./downloadParts.js";
import { contentIdKey } from "./urls.js";

const NO_IMAGE = "data:,";
const RASTER = /^image\/(png|jpeg|gif|webp|bmp|avif)$/;

// Browsers tell one raster format from another by content, so a wrong label does no harm, and SVG stays inert.
const dataUrl = ({ mimeType }, bytes) =>
  `data:${RASTER.test(mimeType) ? mimeType : "image/png"};base64,${bytes.toString("base64")}`;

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

  const embed = async ({ html, htmlWithImages }) => {
    const shown = Array.from(html.matchAll(pattern), ([, index]) => images[index]);
    const downloads = await downloadParts(mailbox, location, shown);
    let leftOut = false;

    const fill = (text) => {
      let room = LIMITS.bodyBytes;
      return text.replace(pattern, (_, index) => {
        const { bytes, cut } = downloads.get(images[index].partId);
        if (cut || bytes.length > room) {
          leftOut = true;
          return NO_IMAGE;
        }
        room -= bytes.length;
        return dataUrl(images[index], bytes);
      });
    };
    return { html: fill(html), htmlWithImages: htmlWithImages && fill(htmlWithImages), leftOut };
  };

  return { placeholders, embed };
};

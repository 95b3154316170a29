import libmime from "libmime";
import { decodePartText, isHtml } from "../../mailbox/parse/structure.js";
import { cidImages } from "./cidImages.js";
import { downloadParts } from "./downloadParts.js";
import { plainTextOf, sanitisedHtmlOf } from "./html.js";
import { wordsOf } from "./scanHtml.js";

const NOTES = {
  cut: "This message is too long to show in full.",
  tangled: "This message's layout is too complex to show, so only its text is here.",
  images: "Some embedded images are too large to show.",
};
const NO_HTML = { html: null, htmlWithImages: null, hasOwnColours: false };

const decodePart = (part, { bytes, cut }) => {
  const text = decodePartText(part, bytes, cut).replace(/\r\n?/g, "\n");
  return part.flowed ? libmime.decodeFlowed(text, part.delSp) : text;
};

const asHtml = (text) =>
  `<div style="white-space:pre-wrap">${text.replaceAll("&", "&amp;").replaceAll("<", "&lt;")}</div>`;

const renderHtml = async (htmls, plain, images) => {
  const sanitised = await sanitisedHtmlOf(htmls, images.placeholders);
  if (!sanitised) return { text: htmls.map(wordsOf).join("\n\n"), ...NO_HTML, note: NOTES.tangled };

  const [text, { leftOut, ...embedded }] = await Promise.all([
    plain.trim() ? plain : plainTextOf(htmls),
    images.embed(sanitised),
  ]);
  return { text, ...embedded, hasOwnColours: sanitised.hasOwnColours, note: leftOut && NOTES.images };
};

/** The answer of `GET /messages/:uid`. `location` is `{ folder, uidValidity, uid, signal }`. */
export const readBody = async (mailbox, location) => {
  const parts = await mailbox.readParts(location);
  const downloads = await downloadParts(mailbox, location, [...parts.htmls, ...parts.texts]);
  const textOf = (part) => decodePart(part, downloads.get(part.partId));

  const plain = parts.texts
    .filter((part) => !isHtml(part))
    .map(textOf)
    .join("\n");
  const htmls = parts.htmls.map((part) => (isHtml(part) ? textOf(part) : asHtml(textOf(part))));
  const body =
    htmls.length > 0
      ? await renderHtml(htmls, plain, cidImages(mailbox, location, parts.images))
      : { text: plain, ...NO_HTML };

  const isCut = [...downloads.values()].some(({ cut }) => cut);
  return { ...body, note: [parts.note, isCut && NOTES.cut, body.note].filter(Boolean).join(" ") || null };
};

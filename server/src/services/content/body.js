import { LIMITS } from "../../../../common/limits.js";
import { decodeText } from "../../mailbox/parse/text.js";
import { cidImages } from "./cidImages.js";
import { unflow } from "./flowed.js";
import { plainTextOf, sanitisedHtmlOf } from "./html.js";
import { readBytes } from "./readBytes.js";
import { wordsOf } from "./scanHtml.js";

const NOTES = {
  cut: "This message is too long to show in full.",
  tangled: "This message's layout is too complex to show, so only its text is here.",
  images: "Some embedded images are too large to show.",
};

const META_CHARSET = /<meta[^<>]{0,200}charset=["']?([\w-]+)/i;
const isHtml = (part) => part.mimeType === "text/html";

const decodePart = (part, bytes) => {
  const declared = isHtml(part) ? META_CHARSET.exec(bytes.toString("latin1", 0, 2048))?.[1] : undefined;
  const text = decodeText(bytes, part.charset || declared).replace(/\r\n?/g, "\n");
  return part.flowed ? unflow(text, part) : text;
};

/** Gives the text of each part by its id. The parts share one limit, and those past it are empty. */
const readTexts = async (mailbox, location, parts) => {
  const texts = new Map();
  let room = LIMITS.bodyBytes;
  let cut = false;
  for (const part of parts) {
    if (texts.has(part.partId)) continue;
    const read = cut ? null : await readBytes(mailbox, { ...location, partId: part.partId }, room);
    texts.set(part.partId, read ? decodePart(part, read.bytes) : "");
    room -= read?.bytes.length ?? 0;
    cut ||= read.cut;
  }
  return { textOf: (part) => texts.get(part.partId), cut };
};

const asHtml = (text) =>
  `<div style="white-space:pre-wrap">${text.replaceAll("&", "&amp;").replaceAll("<", "&lt;")}</div>`;

/** The answer of `GET /messages/:uid`. `location` is `{ folder, uidValidity, uid, signal }`. */
export const readBody = async (mailbox, location) => {
  const parts = await mailbox.readParts(location);
  const { textOf, cut } = await readTexts(mailbox, location, [...parts.htmls, ...parts.texts]);
  const notes = [parts.note, cut && NOTES.cut];
  const finish = (body) => ({
    html: null,
    htmlWithImages: null,
    hasOwnColours: false,
    ...body,
    note: notes.filter(Boolean).join(" ") || null,
  });

  const plain = parts.texts
    .filter((part) => !isHtml(part))
    .map(textOf)
    .join("\n");
  const htmls = parts.htmls.map((part) => (isHtml(part) ? textOf(part) : asHtml(textOf(part))));
  if (htmls.length === 0) return finish({ text: plain });

  const images = cidImages(mailbox, location, parts.images);
  const sanitised = await sanitisedHtmlOf(htmls, images.placeholders);
  if (!sanitised) {
    notes.push(NOTES.tangled);
    return finish({ text: htmls.map(wordsOf).join("\n\n") });
  }

  const [text, { leftOut, ...embedded }] = await Promise.all([
    plain.trim() ? plain : plainTextOf(htmls),
    images.embed(sanitised),
  ]);
  notes.push(leftOut && NOTES.images);
  return finish({ text, ...embedded, hasOwnColours: sanitised.hasOwnColours });
};

import libmime from "libmime";
import { LIMITS } from "../../../../common/limits.js";
import { decodeText, oneLine, wholeCharacters } from "./text.js";
import { decodedSize } from "./transferEncoding.js";

const FILE_NAME_LENGTH = 255;
// Unnamed parts of other types are machinery, such as a signature, a delivery report or a calendar alternative.
const FILE_TYPE = /^(image|audio|video)\/|^message\/rfc822$|^application\/(?!.*(signature|pgp-encrypted))/;

// Servers and mailers put these on any text whose charset nobody named.
const DEFAULT_CHARSET = /ascii|^iso-8859-1$/i;

const NOTES = {
  unreadable: "The server could not describe this message's contents.",
  depth: "Parts of this message are nested too deeply to show.",
  parts: `Only the first ${LIMITS.mimeParts} parts of this message are shown.`,
};

const describe = (node) => {
  const { charset, format, delsp, name } = node.parameters ?? {};
  const fileName = oneLine(node.dispositionParameters?.filename || name || "", FILE_NAME_LENGTH);
  const encoding = /[\w-]+/.exec(node.encoding ?? "")?.[0];
  const isVague = node.type === "application/octet-stream" && fileName;
  return {
    partId: node.part ?? "1",
    // Not every server knows the only part of a message as "1".
    section: node.part ?? "text",
    mimeType: isVague ? libmime.detectMimeType(fileName) : node.type.replace(/^(text)?\/$/, "text/plain"),
    charset: DEFAULT_CHARSET.test(charset) ? undefined : charset,
    flowed: /^flowed$/i.test(format),
    delSp: /^yes$/i.test(delsp),
    contentId: node.id?.replace(/[<>\s]/g, "") || undefined,
    encoding,
    encodedBytes: node.size ?? 0,
    sizeBytes: decodedSize(node.size ?? 0, encoding),
    fileName,
  };
};

const fallbackName = (node, part) => {
  if (part.mimeType !== "message/rfc822") return `attachment.${libmime.detectExtension(part.mimeType)}`;
  return `${oneLine(node.envelope?.subject ?? "", 80) || "message"}.eml`;
};

export const isHtml = (part) => part.mimeType === "text/html";

/** A part's text from its bytes, which have had their transfer encoding removed. */
export const decodePartText = (part, bytes, isCut) =>
  decodeText(isCut ? wholeCharacters(bytes) : bytes, part.charset, isHtml(part));

const NO_BODY = { texts: [], htmls: [] };

/**
 * Sorts the parts of a BODYSTRUCTURE, as imapflow gives it. `texts` and `htmls` are the plain and the rich
 * rendering, `images` have a Content-ID, and `files` are attachments unless the HTML embeds them.
 */
export const readStructure = (root) => {
  const found = { parts: [], images: [], files: [], note: root ? null : NOTES.unreadable };

  const visitLeaf = (node) => {
    const part = describe(node);
    found.parts.push(part);
    const isFile = Boolean(part.fileName) || node.disposition === "attachment";
    if (!isFile && isHtml(part)) return { texts: [], htmls: [part] };
    const isPlain = part.mimeType === "text/plain" || (node === root && part.mimeType.startsWith("text/"));
    if (!isFile && isPlain) return { texts: [part], htmls: [part] };

    if (part.contentId && part.mimeType.startsWith("image/")) found.images.push(part);
    if (isFile || FILE_TYPE.test(part.mimeType)) {
      part.fileName ||= fallbackName(node, part);
      found.files.push(part);
    }
    return NO_BODY;
  };

  const visit = (node, depth) => {
    if (depth > LIMITS.mimeDepth || found.parts.length >= LIMITS.mimeParts) {
      found.note = depth > LIMITS.mimeDepth ? NOTES.depth : NOTES.parts;
      return NO_BODY;
    }
    if (!node.type.startsWith("multipart/") || !node.childNodes) return visitLeaf(node);
    const bodies = node.childNodes.map((child) => visit(child, depth + 1));
    if (node.type !== "multipart/alternative") {
      return { texts: bodies.flatMap((body) => body.texts), htmls: bodies.flatMap((body) => body.htmls) };
    }
    const plain = bodies.find((body) => body.texts.length > 0) ?? NO_BODY;
    return { texts: plain.texts, htmls: (bodies.findLast((body) => body.htmls.some(isHtml)) ?? plain).htmls };
  };

  const { texts, htmls } = root ? visit(root, 0) : NO_BODY;
  return {
    parts: found.parts,
    images: found.images,
    files: found.files,
    note: found.note,
    texts,
    htmls: htmls.some(isHtml) ? htmls : [],
  };
};

/** The charset that the message declares for its text, for headers that are not in UTF-8. */
export const declaredCharset = (root) => {
  const charsets = readStructure(root).parts.map((part) => part.charset);
  return charsets.find((charset) => charset && !/^utf/i.test(charset));
};

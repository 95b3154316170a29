import { Parser } from "htmlparser2";
import libmime from "libmime";
import { LIMITS } from "../../../../common/limits.js";
import { decodePartText, isHtml } from "./structure.js";
import { oneLine } from "./text.js";
import { decodeTransfer } from "./transferEncoding.js";

const HIDDEN_TAGS = new Set(["style", "script", "title", "template", "xml", "svg"]);
const INLINE_TAGS = new Set("a abbr b big code em font i mark s small span strong sub sup u wbr".split(" "));
const QUOTE_CLASS = /gmail_quote|yahoo_quoted|moz-cite-prefix/;
const PLENTY = 2 * LIMITS.snippetLength;

/** The text of a part, from all its bytes or the first of them. */
export const partText = (part, encoded, isWhole) => {
  const bytes = decodeTransfer(encoded, part.encoding);
  if (isWhole) return decodePartText(part, bytes, false);
  // The ends may be what is left of a cut escape, or of a character in another multi-byte charset.
  return decodePartText(part, bytes.subarray(0, -2), true).slice(0, -2);
};

const isQuote = (line = "") => line.startsWith(">");

/** "On Monday, Ada <ada@one.test> wrote:" belongs to the quote that it opens. */
const opensQuote = (line, next) => isQuote(next) && /[\d@].*:$|wrote:$/.test(line.slice(-200));

const splitPlain = (text) => {
  const lines = text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
  const split = { own: "", quoted: "" };
  for (const [index, line] of lines.entries()) {
    const kind = isQuote(line) ? "quoted" : "own";
    if (split[kind].length > LIMITS.snippetLength || (kind === "own" && opensQuote(line, lines[index + 1])))
      continue;
    split[kind] += ` ${oneLine(line.replace(/^[\s>]+/, ""), LIMITS.snippetLength)}`.trimEnd();
  }
  return split;
};

const splitHtml = (html) => {
  const text = { own: "", quoted: "" };
  const kinds = ["own"];
  const add = (piece) => {
    const kind = kinds.at(-1);
    if (kind === "hidden" || text[kind].length > PLENTY) return;
    const visible = oneLine(piece, PLENTY);
    if (visible) text[kind] += `${/^\s/.test(piece) ? " " : ""}${visible}${/\s$/.test(piece) ? " " : ""}`;
    else if (/\s/.test(piece) && !text[kind].endsWith(" ")) text[kind] += " ";
    if (text.own.length > PLENTY) parser.pause();
  };
  const parser = new Parser({
    onopentag: (name, attributes) => {
      if (!INLINE_TAGS.has(name)) add(" ");
      const isQuoted = name === "blockquote" || QUOTE_CLASS.test(attributes.class);
      const isHidden = HIDDEN_TAGS.has(name) || kinds.at(-1) === "hidden";
      kinds.push(isHidden ? "hidden" : isQuoted ? "quoted" : kinds.at(-1));
      // The parser's cost grows with the square of the depth.
      if (kinds.length > 1000) parser.pause();
    },
    ontext: add,
    onclosetag: (name) => {
      if (kinds.length > 1) kinds.pop();
      if (!INLINE_TAGS.has(name)) add(" ");
    },
  });
  parser.end(html);
  return text;
};

/** `{ snippet, isSettled }`. Unless it is settled, more of the part could give a better snippet. */
export const makeSnippet = (part, text) => {
  const split = isHtml(part)
    ? splitHtml(text)
    : splitPlain(part.flowed ? libmime.decodeFlowed(text, part.delSp) : text);
  const own = oneLine(split.own, LIMITS.snippetLength);
  const quoted = oneLine(split.quoted, LIMITS.snippetLength);
  const isFull = own.length >= LIMITS.snippetLength - 2;
  return { snippet: own || quoted, isSettled: isFull || Boolean(own && quoted) };
};

/** The Content-IDs that the HTML refers to, in lower case. */
export const embeddedIds = (html) =>
  (html.match(/(?<=[=(]\s{0,9}(?:["']|&quot;)?cid:)[^"'\s<>)]+/gi) ?? []).flatMap((reference) => {
    const id = reference.replace(/&quot;$/, "").replaceAll("&amp;", "&");
    const unescaped = id.replace(/%([0-9a-f]{2})/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
    return [id.toLowerCase(), unescaped.toLowerCase()];
  });

/**
 * CSS is rebuilt from the tokens that are known to be harmless, never copied, so that a browser cannot read in it
 * something that the parser here did not see. `image(url)` gives the URL to use for an image, or null to drop it.
 */
import { Input } from "postcss";
import SafeParser from "postcss-safe-parser/lib/safe-parser.js";
import parseValue from "postcss-value-parser";

const PROPERTIES =
  /^((align|background|border|column|flex|font|grid|justify|list-style|margin|object|outline|overflow|padding|text|word)(-[a-z]+)*|(max-|min-)?(width|height)|box-(shadow|sizing)|(row-)?gap|caption-side|clear|color|direction|display|empty-cells|float|hyphens|letter-spacing|line-height|opacity|order|table-layout|vertical-align|visibility|white-space)$/;
const IMAGE_PROPERTIES = /^(background|list-style)(-image)?$/;
const COLOUR_PROPERTIES = /^(color|background(-color|-image)?)$/;
const FUNCTIONS = /^(rgba?|hsla?|calc|min|max|clamp|minmax|repeat|(repeating-)?(linear|radial)-gradient)$/i;

const WORD = /^[\p{L}\p{N}_#%.+*-]+$/u;
const STRING = /^[\p{L}\p{N} _,.+-]*$/u;
// Selectors and media queries. The only brackets allowed after a name are those of these conditions.
const PRELUDE = /^[\p{L}\p{N}\s_#%.,:>+~*^$|=[\]()"'-]*$/u;
const OTHER_CALL = /(?<!:(?:not|is|where|nth-[a-z-]{5,12})|\band|[\s(]|^)\(/i;

const MAX_VALUE_DEPTH = 4;

const cleanToken = (node, context) => {
  if (node.type === "space") return " ";
  if (node.type === "div") return node.value === ":" ? null : node.value === "/" ? " / " : ",";
  if (node.unclosed) return null;
  if (node.type === "word") return WORD.test(node.value) ? node.value : null;
  if (node.type === "string") return STRING.test(node.value) ? `'${node.value}'` : null;
  if (node.type !== "function") return "";

  if (node.value.toLowerCase() === "url") {
    if (!IMAGE_PROPERTIES.test(context.property)) return null;
    const url = context.image(node.nodes[0]?.value ?? "");
    // "none" keeps the rest of a shorthand, such as the colour behind light text.
    return url ? `url('${url}')` : "none";
  }
  if (!FUNCTIONS.test(node.value) || context.depth >= MAX_VALUE_DEPTH) return null;
  const inside = cleanTokens(node.nodes, { ...context, depth: context.depth + 1 });
  return inside === null ? null : `${node.value}(${inside})`;
};

const cleanTokens = (nodes, context) => {
  const tokens = nodes.map((node) => cleanToken(node, context));
  return tokens.includes(null) ? null : tokens.join("");
};

const cleanDeclarations = (nodes, { image, onColour }) =>
  nodes
    .flatMap(({ type, prop, value, important }) => {
      const property = prop?.toLowerCase();
      if (type !== "decl" || !PROPERTIES.test(property)) return [];
      const cleaned = cleanTokens(parseValue(value).nodes, { property, image, depth: 0 });
      if (!cleaned) return [];
      if (COLOUR_PROPERTIES.test(property)) onColour();
      return `${property}:${cleaned}${important ? " !important" : ""}`;
    })
    .join(";");

const isPlainPrelude = (text) => PRELUDE.test(text) && !OTHER_CALL.test(text);

// Mail with colours of its own is shown on white, where its rules for a dark screen would hide the text.
const inMedia = (query, css) =>
  css && isPlainPrelude(query) && !/prefers-color-scheme/i.test(query) ? `@media ${query}{${css}}` : "";

const cleanRule = (node, hooks) => {
  if (node.type !== "rule" || !isPlainPrelude(node.selector)) return "";
  const declarations = cleanDeclarations(node.nodes, hooks);
  return declarations && `${node.selector}{${declarations}}`;
};

class LenientParser extends SafeParser {
  // The library's repair of "a:b c:d" takes memory by the square of its length. Browsers drop it, and so do we.
  precheckMissedSemicolon() {}
}

const nodesOf = (css) => {
  // Without `map: false`, postcss opens the file that a sourceMappingURL comment names.
  const parser = new LenientParser(new Input(css, { map: false }));
  parser.parse();
  return parser.root.nodes;
};

export const cleanStyleAttribute = (css, hooks) => cleanDeclarations(nodesOf(css), hooks);

export const cleanStyleSheet = ({ css, media }, hooks) => {
  // Outlook wraps its sheets in an HTML comment.
  const rules = nodesOf(css.replace(/<!--|-->/g, " ")).map((node) =>
    node.name?.toLowerCase() === "media" && node.nodes
      ? inMedia(node.params, node.nodes.map((rule) => cleanRule(rule, hooks)).join(""))
      : cleanRule(node, hooks),
  );
  return media ? inMedia(media, rules.join("")) : rules.join("");
};

import { compile } from "html-to-text";
import { Parser } from "htmlparser2";
import { LIMITS } from "../../../../common/limits.js";
import { sanitise } from "./sanitise.js";

// Browsers stop nesting here too. The parser's time per tag grows with the depth, so this keeps it linear.
const MAX_DEPTH = 512;

/** Finds the style sheets, and throws if the HTML is nested too deeply. */
const survey = (html) => {
  const sheets = [];
  let depth = 0;
  let sheet = null;
  new Parser({
    onopentag: (name, { media }) => {
      depth += 1;
      if (depth > MAX_DEPTH) throw new RangeError("The HTML is nested too deeply");
      if (name === "style") sheets.push((sheet = { css: "", media }));
    },
    ontext: (text) => sheet && (sheet.css += text),
    onclosetag: () => {
      depth -= 1;
      sheet = null;
    },
  }).end(html);
  return { html, sheets };
};

const toText = compile({
  wordwrap: false,
  selectors: [
    { selector: "a", options: { hideLinkHrefIfSameAsText: true } },
    ...["img", "title", "style", "script"].map((selector) => ({ selector, format: "skip" })),
    ...["h1", "h2", "h3", "h4", "h5", "h6"].map((selector) => ({ selector, options: { uppercase: false } })),
    ...["div", "td", "th"].map((selector) => ({
      selector,
      format: "block",
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
  ],
});

/** The work whose time grows with the HTML. Each job takes a list of documents. */
export const HTML_JOBS = {
  toText: (htmls) => {
    const text = htmls.map((html) => toText(survey(html).html)).join("\n\n");
    // Each level of quoting lengthens every line inside it.
    return text.length > LIMITS.bodyBytes ? null : text;
  },

  sanitise: (htmls, embedded) => {
    const documents = htmls.map(survey);
    const { html, hasRemote, hasOwnColours } = sanitise(documents, { embedded, withRemote: false });
    const htmlWithImages = hasRemote ? sanitise(documents, { embedded, withRemote: true }).html : null;
    return { html, htmlWithImages, hasOwnColours };
  },
};

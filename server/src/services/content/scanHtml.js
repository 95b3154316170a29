import { Tokenizer } from "htmlparser2";

const ignore = () => {};

/** Reports tokens by position. It builds no tree, so it takes linear time however the tags are nested. */
export const scanHtml = (html, handlers, options = {}) => {
  const tokenizer = new Tokenizer(
    options,
    new Proxy(handlers, { get: (given, name) => given[name] ?? ignore }),
  );
  tokenizer.write(html);
  tokenizer.end();
};

const HIDDEN = /^(script|style|title)$/i;
const BLOCK = /^(br|p|div|tr|li|h\d|blockquote)$/i;

/** The words of HTML that is too tangled to lay out. */
export const wordsOf = (html) => {
  const pieces = [];
  let hidden = false;
  scanHtml(html, {
    onopentagname: (start, end) => {
      const name = html.slice(start, end);
      hidden = HIDDEN.test(name);
      if (BLOCK.test(name) && pieces.at(-1) !== "\n") pieces.push("\n");
    },
    onclosetag: () => (hidden = false),
    ontext: (start, end) => hidden || pieces.push(html.slice(start, end).replace(/\s+/g, " ")),
    ontextentity: (codePoint) => hidden || pieces.push(String.fromCodePoint(codePoint)),
  });
  return pieces.join("").trim();
};

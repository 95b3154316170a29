import sanitizeHtml from "sanitize-html";
import { cleanStyleAttribute, cleanStyleSheet } from "./css.js";
import { contentIdKey, dataImageUrl, linkUrl, remoteImageUrl } from "./urls.js";

const words = (text) => text.split(" ");

const RULES = {
  allowedTags: [...sanitizeHtml.defaults.allowedTags, ...words("big center del font img ins strike tt")],
  allowedAttributes: {
    "*": words("align bgcolor class dir height hidden id lang style title valign width"),
    a: words("href rel target"),
    blockquote: ["type"],
    col: ["span"],
    font: words("color face size"),
    hr: words("color noshade size"),
    img: words("alt border hspace src vspace"),
    li: ["value"],
    ol: words("reversed start type"),
    table: words("background border cellpadding cellspacing"),
    td: words("background colspan nowrap rowspan"),
    th: words("background colspan nowrap rowspan"),
  },
  nonTextTags: words("iframe noembed noframes option script select style template textarea title xml xmp"),
  // URLs and styles are checked in `cleanTag`, by stricter rules than the library's.
  allowedSchemesAppliedToAttributes: [],
  parseStyleAttributes: false,
  nonBooleanAttributes: [
    ...sanitizeHtml.defaults.nonBooleanAttributes.filter((name) => name !== "hidden"),
    "background",
  ],
};

const cleanTag = (tagName, given, hooks) => {
  const attribs = { ...given };
  if (tagName === "body") {
    const colours = [
      given.bgcolor && `background-color:${given.bgcolor}`,
      given.text && `color:${given.text}`,
    ];
    attribs.style = [...colours, given.style].filter(Boolean).join(";");
  }
  if (tagName === "a") Object.assign(attribs, { target: "_blank", rel: "noopener noreferrer" });

  // The library drops an attribute that is left empty.
  if (attribs.href) attribs.href = linkUrl(attribs.href) ?? "";
  if (attribs.src) attribs.src = (tagName === "img" && hooks.image(attribs.src)) || "";
  if (attribs.background)
    attribs.background = (/^t(able|d|h)$/.test(tagName) && hooks.image(attribs.background)) || "";
  if (attribs.style) attribs.style = cleanStyleAttribute(attribs.style, hooks);
  if (attribs.bgcolor || attribs.color || attribs.background) hooks.onColour();
  return { tagName: tagName === "body" ? "div" : tagName, attribs };
};

/**
 * `documents` are `{ html, sheets }`. `embedded` maps a `contentIdKey` to the URL to put in its place.
 * Remote images are kept only with `withRemote`; nothing else remote is ever kept.
 */
export const sanitise = (documents, { embedded, withRemote }) => {
  const found = { hasRemote: false, hasOwnColours: false };

  const image = (text) => {
    const contentId = /^\s*cid:(.*)/is.exec(text)?.[1];
    if (contentId) return embedded.get(contentIdKey(contentId)) ?? null;
    const data = dataImageUrl(text);
    if (data) return data;
    const remote = remoteImageUrl(text);
    if (remote) found.hasRemote = true;
    return withRemote ? remote : null;
  };
  const hooks = { image, onColour: () => (found.hasOwnColours = true) };
  const options = {
    ...RULES,
    transformTags: { "*": (tagName, attribs) => cleanTag(tagName, attribs, hooks) },
  };

  const fragments = documents.map(({ html, sheets }) => {
    const css = sheets.map((sheet) => cleanStyleSheet(sheet, hooks)).join("");
    return (css && `<style>${css}</style>`) + sanitizeHtml(html, options);
  });
  return { html: fragments.join(""), ...found };
};

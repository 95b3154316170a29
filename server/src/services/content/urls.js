const LINK_PROTOCOLS = ["http:", "https:", "mailto:", "tel:"];
const DATA_IMAGE = /^data:image\/(png|jpe?g|gif|webp|bmp|avif);base64,[a-z0-9+/=]*$/i;

const parseUrl = (text) => {
  const absolute = text.trim().replace(/^\/\//, "https://");
  return URL.canParse(absolute) ? new URL(absolute) : null;
};

export const linkUrl = (text) => {
  const url = parseUrl(text);
  return LINK_PROTOCOLS.includes(url?.protocol) ? url.href : null;
};

/** An http or https URL, in a form that cannot end a CSS string. */
export const remoteImageUrl = (text) => {
  const url = parseUrl(text);
  if (!["http:", "https:"].includes(url?.protocol)) return null;
  return url.href.replace(/['"\\(){};]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
};

export const dataImageUrl = (text) => {
  const url = /^\s*data:/i.test(text) ? text.replace(/\s+/g, "") : "";
  return DATA_IMAGE.test(url) ? url : null;
};

/** Senders differ in brackets, case and percent signs between a `cid:` URL and the part's Content-ID. */
export const contentIdKey = (id) =>
  id
    .replace(/%([0-9a-f]{2})/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/[<>\s]/g, "")
    .toLowerCase();

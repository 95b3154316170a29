import { scanHtml } from "../content/scanHtml.js";

const DATA_IMAGE = /data:(image\/[\w.+-]+);base64,([a-z0-9+/=\s]+)(?=$|["')]|&quot;)/gi;

/** Many mail programs show no `data:` image, so each becomes a part of its own. The same words in text stay text. */
export const extractImages = (html, messageId) => {
  const images = new Map();
  const toCid = (url, contentType, base64) => {
    if (!images.has(url)) {
      const cid = `image${images.size + 1}.${messageId}`;
      images.set(url, { cid, contentType, filename: false, content: Buffer.from(base64, "base64") });
    }
    return `cid:${images.get(url).cid}`;
  };

  const pieces = [];
  let copied = 0;
  scanHtml(
    html,
    {
      onattribdata: (start, end) => {
        pieces.push(html.slice(copied, start), html.slice(start, end).replace(DATA_IMAGE, toCid));
        copied = end;
      },
    },
    { decodeEntities: false },
  );
  return { html: pieces.join("") + html.slice(copied), images: [...images.values()] };
};

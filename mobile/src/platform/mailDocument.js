import { pageFont } from "../theme/pageFont";
import tokens from "../theme/tokens.json";

/** Mail wider than the screen shrinks to this scale at most, and then scrolls sideways. */
export const MIN_SCALE = 0.38;
/** Taller mail scrolls inside its frame: a phone cannot draw a web view of any height. */
export const MAX_HEIGHT = 20_000;

const policy = (allowImages) =>
  [
    "default-src 'none'",
    "script-src 'none'",
    "style-src 'unsafe-inline'",
    `img-src data:${allowImages ? " https: http:" : ""}`,
    "form-action 'none'",
    "base-uri 'none'",
  ].join("; ");

const styles = (onWhite) => `
  html { color-scheme: ${onWhite ? "light" : "dark"}; -webkit-text-size-adjust: 100%; }
  html, body { margin: 0 !important; height: auto !important; }
  body { background: ${onWhite ? tokens.paper : tokens.surface}; color: ${onWhite ? tokens.ink : tokens.normal};
    font: ${pageFont(15)}; overflow-wrap: break-word; padding: ${onWhite ? 10 : 0}px !important; }
  #mail { display: flow-root; }
  #mail > :first-child { margin-top: 0; }
  #mail > :last-child { margin-bottom: 0; }
  img { max-width: 100%; object-fit: contain; }
  img[src]:not([src*="gif"]) { height: auto; } /* A stretched GIF is a spacer, and keeps its height. */
  pre { white-space: pre-wrap; }
  blockquote { margin: 8px 0; padding-left: 12px; border-left: 2px solid ${tokens.quiet}; }
  ${onWhite ? "" : `a { color: ${tokens.accent}; }`}`;

/** Wraps sanitised mail in a page whose policy stops scripts and remote loads, should the sanitiser miss any. */
export const mailDocument = ({ html, allowImages, onWhite }) => `<!doctype html>
<html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy(allowImages)}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<base target="_blank">
<style>${styles(onWhite)}</style>
</head><body><div id="mail">${html}</div></body></html>`;

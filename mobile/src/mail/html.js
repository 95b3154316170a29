const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

export const escapeHtml = (text) => text.replace(/[&<>"']/g, (mark) => ENTITIES[mark]);

export const textToHtml = (text) =>
  escapeHtml(text)
    .replace(/(^|[ \n]) /g, "$1&nbsp;")
    .replace(/\r?\n/g, "<br>");

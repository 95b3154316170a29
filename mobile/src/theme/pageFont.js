/** The CSS font of text in web views and editors, to match the text around them. */
export const pageFont = (size) =>
  `${size}px/1.45 -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`;

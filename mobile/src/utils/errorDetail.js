const words = (text) => text.toLowerCase().replace(/[.!\s]+$/, "");

/** The server's own text, unless it only repeats the message, as Dovecot's "Authentication failed." does. */
export const errorDetail = (error) =>
  error?.detail && words(error.detail) !== words(error.message) ? error.detail : undefined;

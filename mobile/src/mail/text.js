const PLAIN_ASCII = /^[ -~]*$/;
// Control characters and lone surrogates do not survive the trip through SQLite, and the
// direction overrides can make a name or file name read as another.
const UNPRINTABLE = /[\s\p{Cc}\p{Cs}\u202d\u202e]+/gu;

export const oneLine = (text) => (text ?? "").replace(UNPRINTABLE, " ").trim();

const SPELLINGS = { ß: "ss", ø: "o", ł: "l", đ: "d", ı: "i", æ: "ae", œ: "oe", ς: "σ", "’": "'" };

/** Text as search compares it: without case, accents or width. */
export const foldText = (text) =>
  PLAIN_ASCII.test(text)
    ? text.toLowerCase()
    : text
        .normalize("NFKD")
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, "")
        .replace(/[ßøłđıæœς’]/g, (letter) => SPELLINGS[letter]);

const MAX_SEARCH_TERMS = 50;

export const searchTerms = (typed) =>
  [...new Set(foldText(oneLine(typed)).split(" ").filter(Boolean))].slice(0, MAX_SEARCH_TERMS);

const LINK = /(https?:\/\/[^\s<>"]+)/i;
const CLOSING_MARKS = ".,;:!?'*]";

/** A sentence's own punctuation is not part of the link; a bracket is, if the link opened one. */
const linkLength = (candidate) => {
  const marks = candidate.includes("(") ? CLOSING_MARKS : `${CLOSING_MARKS})`;
  let length = candidate.length;
  while (marks.includes(candidate[length - 1])) length -= 1;
  return length;
};

/** Plain text as `[{ text, isLink }]`, which join to the same text. */
export const splitLinks = (text) =>
  text
    .split(LINK)
    .flatMap((piece, index) => {
      const length = index % 2 === 1 ? linkLength(piece) : 0;
      return [
        { text: piece.slice(0, length), isLink: true },
        { text: piece.slice(length), isLink: false },
      ];
    })
    .filter((piece) => piece.text);

/** The bits of a `marks` column. Messages have the first three; links and tallies have all five. */
export const UNREAD = 1;
export const STARRED = 2;
export const HAS_ATTACHMENTS = 4;
export const ONLY_COPIED = 8;
export const NAMED = 16;

export const EVERY_MARKS = Array.from({ length: NAMED * 2 }, (_, marks) => marks);

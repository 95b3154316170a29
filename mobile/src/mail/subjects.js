// prettier-ignore
const REPLY_WORDS = [
  "re", "aw", "antw", "antwort", "sv", "vs", "vá", "res", "rif", "r", "rép", "odp", "ynt", "atb",
  "ats", "bls", "απ", "σχετ", "отв", "ответ", "відп", "השב", "תשובה", "رد", "پاسخ", "回复", "回覆", "答复", "答覆",
  "返信", "회신", "답장", "trả lời", "ตอบกลับ",
];
// prettier-ignore
const FORWARD_WORDS = [
  "fw", "fwd", "wg", "tr", "rv", "enc", "i", "vb", "vl", "fs", "pd", "doorst", "továbbítás", "ilt", "İlt", "πρθ",
  "пересл", "הועבר", "إعادة توجيه", "转发", "轉寄", "轉發", "転送", "전달", "chuyển tiếp", "ส่งต่อ",
];

// Some clients count replies, as in "Re[2]:", and French puts a space before the colon.
const prefix = (words) => `(?:${words.join("|")})\\.?\\s?(?:\\[\\d+\\]|\\(\\d+\\)|[\\^*]\\d+)?\\s?[:：]\\s*`;
const ANY_PREFIXES = new RegExp(`^(?:${prefix([...REPLY_WORDS, ...FORWARD_WORDS])})+`, "i");
const REPLY_PREFIXES = new RegExp(`^(?:${prefix(REPLY_WORDS)})+`, "i");

export const subjectRoot = (subject) => subject.replace(ANY_PREFIXES, "");

export const replySubject = (subject) => `Re: ${subject.replace(REPLY_PREFIXES, "")}`.trim();

export const forwardSubject = (subject) => `Fwd: ${subject.replace(/^(?:fwd?:\s*)+/i, "")}`.trim();

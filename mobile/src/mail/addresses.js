import { cleanAddress, cleanText, isAddress } from "../../../common/inputRules.js";
import { oneLine } from "./text.js";

/** Exchange writes some senders as directory names, bare or wrapped in IMCEAEX, which no server delivers to. */
export const canWriteTo = (address) =>
  isAddress(address) && !/^(\/o=|imceaex-)/.test(address) && address.includes(".", address.indexOf("@"));

/** A party as it is typed in a recipient field. */
export const formatParty = ([address, name]) => {
  if (!name) return address;
  return /[,;<>"@\\、，；]/.test(name)
    ? `"${name.replace(/["\\]/g, "\\$&")}" <${address}>`
    : `${name} <${address}>`;
};

const SURNAME = /^(\p{Ll}{2,3} )*\p{Lu}[\p{L}'’ -]*$/u;
const TOKEN = /"((?:\\.|[^"\\])*)"|<([^<>]*)>|([,;\n、，；])|([^\s,;<"、，；]+|[<"])/g;

/**
 * Reads a recipient field as people type and paste it: split by commas, semicolons, lines or spaces, with
 * or without names, and with Outlook's unquoted "Lind, Ada <ada@one.test>".
 */
export const readRecipients = (typed) => {
  const recipients = [];
  const invalid = [];
  const words = [];

  const add = (written, name) => {
    const address = cleanAddress(written);
    if (canWriteTo(address)) recipients.push({ name: oneLine(name), address });
    else invalid.push(written.trim());
  };
  const takeWords = () => words.splice(0).join(" ");
  const refuseWords = () => words.length && invalid.push(takeWords().replace(/,$/, ""));

  const tokens = [...cleanText(typed).matchAll(TOKEN)];
  tokens.forEach(([, quoted, bracketed, separator, word], index) => {
    if (quoted !== undefined) words.push(quoted.replace(/\\(.)/g, "$1"));
    else if (bracketed !== undefined) add(bracketed, takeWords());
    else if (separator === "," && SURNAME.test(words.join(" "))) words.push(`${takeWords()},`);
    else if (separator) refuseWords();
    else if (!word.includes("@")) words.push(word);
    else if (cleanAddress(tokens[index + 1]?.[2]) !== cleanAddress(word)) {
      refuseWords();
      add(word, "");
    }
  });
  refuseWords();
  return { recipients, invalid };
};

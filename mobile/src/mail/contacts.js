import { cleanAddress } from "../../../common/inputRules.js";
import { oneLine } from "./text.js";

/**
 * The address book as a map from address to `{ name, primary }`, where `primary` is the address that stands for the
 * contact. An address on two cards, such as a household's, stays with one of them and does not fuse the two.
 */
export const addressBookOf = (contacts) => {
  const book = new Map();
  for (const contact of [...contacts].sort((a, b) => (String(a.id) < String(b.id) ? -1 : 1))) {
    const addresses = contact.emails
      .map((email) => cleanAddress(oneLine(email)))
      .filter((address) => address && !book.has(address));
    for (const address of addresses)
      book.set(address, { name: oneLine(contact.name), primary: addresses[0] });
  }
  return book;
};

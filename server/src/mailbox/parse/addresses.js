import addressparser from "nodemailer/lib/addressparser";
import { LIMITS } from "../../../../common/limits.js";
import { decodeWords, oneLine } from "./text.js";

const NAME_LENGTH = 200;
const RAW_LENGTH = 2000;
const ADDRESS_LENGTH = 320;
// Servers write these in place of a domain that the sender left out.
const NO_DOMAIN = /@(\.?MISSING[-_](DOMAIN|HOST-NAME)\.?|\.SYNTAX-ERROR\.)?$/i;
const LOOSE_ADDRESS = /[^\s<>"'(),;:@]{1,64}@[^\s<>"'(),;:@]{1,255}/g;

const cleanName = (name) =>
  oneLine(decodeWords(name.slice(0, RAW_LENGTH)), NAME_LENGTH).replace(/^(["'])(.*)\1$/, "$2");

/** The parser leaves all of an entry in `name` when it holds no single, well-formed address. */
const recover = (leftover, header) => {
  const text = decodeWords(leftover.slice(0, RAW_LENGTH)).trim();

  const bracketed = /^(.*)<([^<>\s]+@[^<>\s]+)>/.exec(text);
  if (bracketed) return [{ address: bracketed[2], name: bracketed[1].replaceAll('"', "") }];

  // Exchange names a colleague by directory entry: "Kim" </o=Org/ou=Group/cn=Recipients/cn=kim>.
  const directory = /^(.*?)(\/o=.+\/cn=.+)$/i.exec(text);
  if (directory) return [{ address: directory[2], name: directory[1] }];

  const loose = text.match(LOOSE_ADDRESS);
  if (loose) return loose.map((address) => ({ address, name: "" }));

  // Local mail has no domain: root, Cron <root>, MAILER-DAEMON (Mail System).
  const last = text.slice(text.lastIndexOf(" ") + 1);
  if (!/^[\w.+-]+@?$/.test(last)) return [];
  if (header.includes(`<${last}>`)) return [{ address: last, name: text.slice(0, -last.length) }];
  if (last !== text || /[<"]/.test(header) || /^undisclosed/i.test(last)) return [];
  return [{ address: last, name: /^[^,(]*\((.*)\)$/.exec(header)?.[1] ?? "" }];
};

/** An address header as a list of `[address, name]`, with groups flattened. */
export const parseAddresses = (header) =>
  addressparser(header, { flatten: true })
    // Enough to tell that the list is past the limit, even with some entries that name nobody.
    .slice(0, 2 * LIMITS.recipients)
    .flatMap((entry) => (entry.address ? entry : recover(entry.name, header)))
    .map(({ address, name }) => [oneLine(address.replace(NO_DOMAIN, ""), ADDRESS_LENGTH), cleanName(name)])
    .filter(([address]) => address && !address.startsWith("@"));

import { createHash } from "node:crypto";
import { mapLines } from "./wire.js";

/** Answers a FETCH `item` for the server's own message id from Dovecot's GUID, which a copy keeps. */
export const servesIds = (item, format) => async (command, _session, next) => {
  if (!command.name.endsWith("FETCH") || !command.args.includes(item)) return next();
  const answer = await next({ ...command, args: command.args.replace(item, "X-GUID") });
  const idOf = (guid) => createHash("md5").update(guid).digest().readBigUInt64BE();
  return mapLines(answer, (line) =>
    line.replace(/X-GUID ([^\s)]+)/, (_, guid) => `${item} ${format(idOf(guid))}`),
  );
};

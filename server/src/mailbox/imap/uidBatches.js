import { packUids } from "../../../../common/uidSet.js";

// RFC 7162 advises 8,192 bytes a command. Exchange can be set as low as 1,024, and Yahoo is safe under 1,000.
const ROOMY = 7500;
const CAUTIOUS = 650;

const splitSet = (set, maxLength) => set.match(new RegExp(`\\d.{0,${maxLength}}(?=,|$)`, "g"));

/** Ascending `uids` as UID sets that are short enough for one command each, and within any MESSAGELIMIT. */
export const uidBatches = (client, uids) => {
  const maxLength = client.isDovecot || client.isGmail ? ROOMY : CAUTIOUS;
  const maxCount = client.messageLimit || Infinity;
  const sets = [];
  for (let start = 0; start < uids.length; start += maxCount) {
    sets.push(...splitSet(packUids(uids.slice(start, start + maxCount)), maxLength));
  }
  return sets;
};

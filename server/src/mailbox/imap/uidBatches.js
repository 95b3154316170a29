import { packUids } from "../../../../common/uidSet.js";

// RFC 7162 advises 8,192 bytes a command. Exchange can be set as low as 1,024, and Yahoo is safe under 1,000.
const ROOMY = 7500;
const CAUTIOUS = 650;

/** Ascending `uids` as UID sets that are short enough for one command each. */
export const uidBatches = (client, uids) => {
  const maxLength = client.isDovecot || client.isGmail ? ROOMY : CAUTIOUS;
  const sets = [];
  for (const range of uids.length > 0 ? packUids(uids).split(",") : []) {
    if (sets.length > 0 && sets.at(-1).length + range.length < maxLength)
      sets[sets.length - 1] += `,${range}`;
    else sets.push(range);
  }
  return sets;
};

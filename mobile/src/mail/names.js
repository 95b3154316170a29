import { foldText, oneLine } from "./text.js";

export const UNKNOWN_SENDER = "Unknown sender";
export const NAME_SAMPLE = 10;
const SHARED_ADDRESS_NAMES = 3;

/** Outlook wraps names in single quotes, and many clients repeat the address as the name. */
export const cleanName = (written, address) => {
  const name = oneLine(written).replace(/^(['"])\s*(.*?)\s*\1$/, "$2");
  return name.toLowerCase() === address ? "" : name;
};

/** A row's label. `recentNames` are those of the person's latest `NAME_SAMPLE` messages. */
export const personName = ({ email, contactName, latestName, recentNames = [] }) => {
  if (!email) return UNKNOWN_SENDER;
  if (contactName) return contactName;
  const different = new Set(recentNames.filter(Boolean).map(foldText));
  return different.size >= SHARED_ADDRESS_NAMES ? email : latestName || email;
};

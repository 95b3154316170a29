import { senderOf } from "./headers.js";

/** Mail in Sent is the user's even when it went out under an address that the app does not know. */
export const directionOf = (envelope, copies, ownAddresses) =>
  ownAddresses.has(senderOf(envelope)[0]) ||
  copies.some(({ folder }) => folder.role === "sent" || folder.role === "drafts")
    ? "out"
    : "in";

/** `owners` get the message in their row. `copied` only take part in its conversation. */
export const partiesOf = (envelope, direction, ownAddresses) => {
  const { to, cc, bcc } = envelope;
  const sender = [senderOf(envelope)];
  return {
    owners: direction === "out" ? (to ?? cc ?? bcc ?? sender) : sender,
    copied: [...(to ?? []), ...(cc ?? []), ...(bcc ?? [])].filter(([address]) => !ownAddresses.has(address)),
  };
};

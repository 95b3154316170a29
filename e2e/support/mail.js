import { onServer as heldOnServer } from "../../testkit/elsewhere.js";
import { makeMail } from "../../testkit/mail.js";

/** Puts messages in a user's mailbox, oldest first and a minute apart. Each is makeMail's fields, `folder` and `flags`. */
export const receive = async (user, messages) => {
  for (const { folder = "INBOX", flags, ...fields } of messages) {
    user.lastDate = (user.lastDate ?? Date.UTC(2024, 1, 10, 9)) + 60_000;
    const date = fields.date ?? new Date(user.lastDate);
    await user.append(folder, await makeMail({ to: user.email, ...fields, date }), { flags, date });
  }
};

export const ADA = "Ada Lind <ada@one.test>";
export const BEN = "Ben Okoro <ben@two.test>";
export const CLEO = "Cleo Park <cleo@three.test>";

/** A folder as another client sees it: each subject with its flags. */
export const onServer = async (user, folder) =>
  Object.fromEntries(
    (await heldOnServer(user, folder)).map(({ subject, flags }) => [
      subject,
      [...flags].filter((flag) => flag !== "\\Recent").sort(),
    ]),
  );

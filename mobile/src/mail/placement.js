/**
 * Where a message shows, given its copies. A copy is `{ folder, uid, shownIn, read, starred }`: `folder` is where
 * the server has it, and `shownIn` is the folder after the user's moves, or undefined once deleted for good.
 */

/** "All accounts" and an account leave these out. */
export const SIDE_ROLES = ["spam", "trash", "drafts"];

const isMain = (copy) => !SIDE_ROLES.includes(copy.shownIn.role);

/** Gmail's All Mail repeats drafts, and Proton's repeats spam and trash too. That does not make them ordinary mail. */
export const shownCopies = (copies) => {
  const shown = copies.filter((copy) => copy.shownIn);
  const filed = shown.filter((copy) => !copy.shownIn.holdsAll);
  return filed.length && !filed.some(isMain) ? filed : shown;
};

/** The copies that stand for the message: one in Trash counts only when there is no other. */
export const leadingCopies = (shown) => (shown.some(isMain) ? shown.filter(isMain) : shown);

/** The copy to fetch from. The choice does not depend on the order in which the copies were seen. */
export const sourceCopy = (copies) =>
  copies.reduce((best, copy) =>
    (Boolean(copy.moved) - Boolean(best.moved) || copy.folder.id - best.folder.id || copy.uid - best.uid) < 0
      ? copy
      : best,
  );

/** One integer that orders messages by time. Mail of the same second keeps its order in the folder. */
export const positionOf = (date, source) =>
  Math.floor(date / 1000) * 2 ** 20 + (source.uid % 2 ** 14) * 2 ** 6 + (source.folder.id % 2 ** 6);

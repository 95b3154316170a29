import { leadingCopies, shownCopies } from "./placement.js";

const orElse = (preferred, fallback) => (preferred.length ? preferred : fallback);

const copiesInView = (copies, scope) => {
  const shown = shownCopies(copies);
  const inScope = shown.filter(
    ({ shownIn }) => shownIn.id === scope.folderId || (scope.inboxes && shownIn.role === "inbox"),
  );
  return orElse(inScope, leadingCopies(shown));
};

const ALREADY_FILED = ["archive", "sent", "drafts"];

/** The copies that a move touches: those that the user is looking at, and no others. */
export const copiesToMove = (action, copies, scope) => {
  const inView = copiesInView(copies, scope);
  if (action === "destroy") return inView.filter(({ shownIn }) => shownIn.role === "trash");
  if (action === "archive") {
    return inView.filter(
      ({ shownIn }) =>
        shownIn.role === "inbox" || (shownIn.id === scope.folderId && !ALREADY_FILED.includes(shownIn.role)),
    );
  }
  const movable = action === "delete" ? inView.filter(({ shownIn }) => shownIn.role !== "trash") : inView;
  // All Mail follows the other folders by itself.
  return orElse(
    movable.filter(({ shownIn }) => !shownIn.holdsAll),
    movable,
  );
};

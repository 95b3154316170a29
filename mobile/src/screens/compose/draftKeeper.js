const withoutMarkup = (html) => html.replace(/<[^>]*>|&nbsp;/g, "").trim();

/** What counts as writing. Choosing another From address, or leaving an empty line, does not. */
const writing = ({ to, cc, bcc, subject, bodyHtml, attachments }) =>
  JSON.stringify([
    [to, cc, bcc, subject].map((text) => text.trim()),
    withoutMarkup(bodyHtml),
    attachments.map(({ id }) => id),
  ]);

/**
 * Every write of one open draft, in order. After `send` or `finish` has succeeded nothing more is written,
 * so a late save can never turn queued mail back into a draft, nor a second tap queue it again.
 */
export const createDraftKeeper = ({ outbox, draft, isStored, getValues }) => {
  let last = Promise.resolve();
  let isOver = false;
  let wasSaved = false;

  const current = () => ({ ...draft, ...getValues() });
  const isWorthKeeping = () => isStored || writing(current()) !== writing(draft);
  const inTurn = (step) => {
    const result = last.then(() => !isOver && step());
    last = result.catch(() => {});
    return result;
  };

  return {
    current,

    save: () =>
      inTurn(async () => {
        if (!wasSaved && !isWorthKeeping()) return;
        await outbox.save(current());
        wasSaved = true;
      }),

    attach: (file, onAttached) => inTurn(async () => onAttached(await outbox.attach(current(), file))),

    send: () =>
      inTurn(async () => {
        await outbox.send(current());
        isOver = true;
      }),

    /** Resolves to whether a draft was saved. */
    finish: () =>
      inTurn(async () => {
        const isKept = isWorthKeeping();
        await (isKept ? outbox.save(current()) : outbox.discard(draft.id));
        isOver = true;
        return isKept;
      }),
  };
};

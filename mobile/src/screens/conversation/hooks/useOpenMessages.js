import { useCallback, useMemo, useState } from "react";

/** Folded messages kept above the first open one, few enough that it starts on screen. */
const LEAD_IN = 2;
const EARLIER_STEP = 25;

const startOf = (messages, open) => {
  const start = messages.findIndex(({ id }) => open.has(id)) - LEAD_IN;
  // A button that hides one message would take as much room as that message.
  return start > 1 ? messages[start].date : -Infinity;
};

/**
 * Which messages are listed, and which of them are open. Unread ones and the newest open as they first appear.
 * The list starts just above the first open one, so that it needs no scrolling through rows of unknown height.
 */
export const useOpenMessages = (messages) => {
  const [state, setState] = useState({ known: new Set(), open: new Set(), since: null });

  const arrived = messages.filter(({ id }) => !state.known.has(id));
  if (arrived.length > 0) {
    const opening = arrived.filter((message) => !message.isRead || message === messages.at(-1));
    const open = new Set([...state.open, ...opening.map(({ id }) => id)]);
    setState({
      known: new Set([...state.known, ...arrived.map(({ id }) => id)]),
      open,
      since: Math.min(state.since ?? startOf(messages, open), opening[0]?.date ?? Infinity),
    });
  }

  const toggle = useCallback(
    ({ id }) =>
      setState((current) => {
        const open = new Set(current.open);
        if (!open.delete(id)) open.add(id);
        return { ...current, open };
      }),
    [],
  );

  const earlier = Math.max(
    0,
    messages.findIndex(({ date }) => date >= state.since),
  );
  const showEarlier = () => setState({ ...state, since: messages[Math.max(0, earlier - EARLIER_STEP)].date });

  const listed = useMemo(() => messages.slice(earlier), [messages, earlier]);

  return { listed, earlier, showEarlier, open: state.open, toggle };
};

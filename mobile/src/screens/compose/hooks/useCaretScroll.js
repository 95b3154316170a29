import { useRef } from "react";

const LINE_ROOM = 56;

/** The phone's editor grows instead of scrolling, so the form around it has to follow the caret. */
export const useCaretScroll = () => {
  const ref = useRef(null);
  const view = useRef({ top: 0, height: 0, caret: null });

  const follow = (changes) => {
    const { top, height, caret } = Object.assign(view.current, changes);
    if (caret === null) return;
    const y = Math.min(caret, Math.max(top, caret + LINE_ROOM - height));
    if (y !== top) ref.current.scrollTo({ y });
  };

  return {
    onCaret: (caret) => follow({ caret }),
    onCaretLost: () => follow({ caret: null }),
    scrollProps: {
      ref,
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) => Object.assign(view.current, { top: nativeEvent.contentOffset.y }),
      // The keyboard has opened or closed.
      onLayout: ({ nativeEvent }) => follow({ height: nativeEvent.layout.height }),
    },
  };
};

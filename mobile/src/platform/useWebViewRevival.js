import { useState } from "react";

/** A phone that is short of memory ends a web view's process and leaves it blank. A new `key` starts another. */
export const useWebViewRevival = () => {
  const [key, setKey] = useState(0);
  const revive = () => setKey(key + 1);
  return { key, handlers: { onContentProcessDidTerminate: revive, onRenderProcessGone: revive } };
};

import { useEffect, useState } from "react";
import { LIMITS } from "../../../../../common/limits";
import { useMailClient } from "../../../hooks/useMailClient";
import { describeError } from "../../../sync/errors";

/**
 * Gets an attachment onto the device. `status` is asking (over the limit, until `start`), loading, ready or failed.
 * Leaving the screen cancels it.
 */
export const useDownload = (attachment) => {
  const client = useMailClient();
  const [state, setState] = useState({ status: "loading", progress: 0 });
  const [requests, setRequests] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const show = (next) => signal.aborted || setState(next);
    let shownPercent = 0;
    const onProgress = (fraction) => {
      const percent = Math.floor(fraction * 100);
      if (percent > shownPercent) show({ status: "loading", progress: Math.min(1, fraction) });
      shownPercent = percent;
    };

    const load = async () => {
      const mayFetch = requests > 0 || attachment.sizeBytes <= LIMITS.downloadWithoutAskingBytes;
      const uri = await (mayFetch
        ? client.attachments.open(attachment, { onProgress, signal })
        : client.attachments.cached(attachment));
      show(uri ? { status: "ready", uri } : { status: "asking" });
    };
    load().catch((error) => show({ status: "failed", error: describeError(error) }));
    return () => controller.abort();
  }, [client, attachment, requests]);

  const start = () => {
    setState({ status: "loading", progress: 0 });
    setRequests((count) => count + 1);
  };
  return { ...state, start };
};

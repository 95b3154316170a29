import { useEffect, useState } from "react";
import { LIMITS } from "../../../../../common/limits";
import { useMailClient } from "../../../hooks/useMailClient";
import { describeError } from "../../../sync/errors";

/** Drawing every chunk would take time from the download itself. */
const PROGRESS_EVERY_MS = 100;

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
    let shownAt = 0;
    const onProgress = (progress) => {
      if (Date.now() - shownAt < PROGRESS_EVERY_MS) return;
      shownAt = Date.now();
      show({ status: "loading", progress });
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

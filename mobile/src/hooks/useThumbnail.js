import pLimit from "p-limit";
import { useEffect, useState } from "react";
import { fileKind } from "../utils/fileKind";
import { useMailClient } from "./useMailClient";

/** For each thumbnail the backend reads a whole image, on the connection that bodies and sync need too. */
const inTurn = pLimit(2);

/** An image's thumbnail, fetched while its tile is on screen. Null for other files, and where there is none. */
export const useThumbnail = (attachment, isVisible) => {
  const client = useMailClient();
  const [uri, setUri] = useState(null);
  const isWanted = isVisible && !uri && fileKind(attachment) === "image";

  useEffect(() => {
    if (!isWanted) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const load = () => (signal.aborted ? null : client.attachments.thumbnail(attachment, { signal }));
    inTurn(load).then(setUri, () => setUri(null));
    return () => controller.abort();
  }, [client, attachment, isWanted]);

  return uri;
};

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";

/** Marks each message read once, as it first appears on this screen, so that "Mark unread" sticks. */
export const useMarkRead = (messages, apply) => {
  const isFocused = useIsFocused();
  const seen = useRef(new Set());

  useEffect(() => {
    if (!isFocused) return;
    const unread = messages.filter(({ id, isRead }) => !isRead && !seen.current.has(id));
    for (const { id } of messages) seen.current.add(id);
    if (unread.length > 0) apply(unread, "read");
  }, [messages, isFocused, apply]);
};

import { CircleAlert, CircleCheck, CircleQuestionMark, Clock, PencilLine, Send } from "lucide-react-native";

/** How each status looks and what can be done in it, the most urgent first. `tone` names a colour token. */
export const STATUSES = {
  failed: { icon: CircleAlert, tone: "error", actions: ["retry", "edit", "discard"] },
  unsure: { icon: CircleQuestionMark, tone: "error", actions: ["sendAgain", "discard"] },
  partly: { icon: CircleAlert, tone: "error", actions: ["dismiss"] },
  sending: { icon: Send, tone: "accent", actions: [] },
  queued: { icon: Clock, tone: "accent", actions: ["edit", "discard"] },
  draft: { icon: PencilLine, tone: "normal", actions: ["edit", "discard"] },
  sent: { icon: CircleCheck, tone: "accent", actions: [] },
};

/** An entry's state, with the two outcomes that are neither plainly sent nor plainly failed set apart. */
export const statusOf = ({ state, error, refused }) => {
  if (state === "failed" && error?.code === "maybe_sent") return "unsure";
  return state === "sent" && refused.length > 0 ? "partly" : state;
};

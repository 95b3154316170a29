import { use } from "react";
import { FeedbackContext } from "./feedbackContext";

/** Gives `async ({ title, body, facts, confirmLabel, cancelLabel, destructive }) => boolean`. */
export const useConfirm = () => use(FeedbackContext).confirm;

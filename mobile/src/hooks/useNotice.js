import { use } from "react";
import { FeedbackContext } from "./feedbackContext";

/** Gives `(text) => void`, which shows a snackbar. */
export const useNotice = () => use(FeedbackContext).notify;

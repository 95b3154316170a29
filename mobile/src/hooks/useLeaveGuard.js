import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useFormState } from "react-hook-form";
import { t } from "../i18n";
import { useConfirm } from "./useConfirm";

/**
 * Asks before the surrounding form is left with typed text.
 * Once that text is saved, leave with the function given: `leave(navigate)`.
 */
export const useLeaveGuard = () => {
  const { dirtyFields } = useFormState();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(Object.keys(dirtyFields).length > 0, async ({ data }) => {
    const question = {
      title: t("leave.title"),
      confirmLabel: t("leave.discard"),
      cancelLabel: t("leave.stay"),
      destructive: true,
    };
    if (isSaved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return (navigate) => {
    isSaved.current = true;
    // The user may have left while a slow server was answering.
    if (navigation.isFocused()) navigate();
  };
};

import { useCallback } from "react";
import { Linking } from "react-native";
import { t } from "../i18n";
import { useNotice } from "./useNotice";

const SAFE_SCHEME = /^(https?|mailto|tel):/i;

/** Opens a link from mail outside the app. Other schemes could drive other apps, and are ignored. */
export const useOpenLink = () => {
  const notify = useNotice();
  return useCallback(
    (link) => {
      const url = link.trim();
      if (SAFE_SCHEME.test(url)) Linking.openURL(url).catch(() => notify(t("conversation.linkFailed")));
    },
    [notify],
  );
};

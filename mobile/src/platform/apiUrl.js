import { t } from "../i18n";

/** Passwords travel to the backend, so only a development build may use plain HTTP. */
export const apiUrl = () => {
  const url = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, "");
  if (!url) throw new Error(t("start.noApiUrl"));
  if (!__DEV__ && !/^https:\/\//i.test(url)) throw new Error(t("start.needsHttps"));
  return url;
};

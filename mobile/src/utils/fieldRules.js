import {
  cleanAddress,
  cleanHost,
  cleanPort,
  cleanText,
  isAddress,
  isHost,
  isPort,
} from "../../../common/inputRules.js";
import { LIMITS } from "../../../common/limits.js";
import { t } from "../i18n";

/** The shared input rules, as react-hook-form takes them. */

export const SHORT_TEXT = {
  maxLength: { value: LIMITS.fieldLength, message: t("rule.tooLong", { limit: LIMITS.fieldLength }) },
};

export const EMAIL = { validate: (typed) => isAddress(cleanAddress(typed)) || t("rule.email") };

export const passwordRules = (isNeeded) => ({ ...SHORT_TEXT, required: isNeeded && t("rule.password") });

/** An optional server is checked only once it has a host. */
export const serverRules = (service, isOptional) => {
  const isUnused = (form) => isOptional && !cleanText(form[`${service}Host`]);
  return {
    host: { validate: (typed, form) => isUnused(form) || isHost(cleanHost(typed)) || t("rule.host") },
    port: { validate: (typed, form) => isUnused(form) || isPort(cleanPort(typed)) || t("rule.port") },
  };
};

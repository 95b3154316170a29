/** `FormField` props that the account and identity forms share. */
import { AtSign, IdCard, LockKeyhole, UserRound } from "lucide-react-native";
import { t } from "../../i18n";
import { EMAIL, passwordRules, SHORT_TEXT } from "../../utils/fieldRules";

export const EMAIL_FIELD = {
  label: t("field.email"),
  icon: AtSign,
  rules: EMAIL,
  inputMode: "email",
  placeholder: t("field.emailExample"),
};

export const NAME_FIELD = {
  label: t("field.displayName"),
  icon: UserRound,
  rules: SHORT_TEXT,
  autoCapitalize: "words",
  placeholder: t("field.displayNameExample"),
};

export const USERNAME_FIELD = { label: t("field.username"), icon: IdCard, rules: SHORT_TEXT };

/** A password that is saved already may be left empty. */
export const passwordField = (isSaved) => ({
  label: t("field.password"),
  icon: LockKeyhole,
  rules: passwordRules(!isSaved),
  secret: true,
  hint: isSaved && t("field.passwordKept"),
});

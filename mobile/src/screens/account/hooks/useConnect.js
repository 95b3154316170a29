import { useNavigation } from "@react-navigation/native";
import { useFormContext } from "react-hook-form";
import { useDispatch } from "react-redux";
import { ERROR_CODES } from "../../../../../common/errorCodes.js";
import { cleanHost } from "../../../../../common/inputRules.js";
import { useAttemptState } from "../../../hooks/useAttemptState";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useNotice } from "../../../hooks/useNotice";
import { useTrustingAttempt } from "../../../hooks/useTrustingAttempt";
import { t } from "../../../i18n";
import { useSaveAccountMutation } from "../../../redux/endpoints/accountEndpoints";
import { filtersCleared, scopeChosen } from "../../../redux/slices/settingsSlice";

const BASIC_FIELDS = ["email", "displayName", "password"];
const NO_SMTP = { service: "smtp", message: t("account.noSmtp"), detail: t("account.noSmtpHint") };

const explain = (error) =>
  error.service === "smtp" ? { ...error, message: t("account.smtpFailed", error) } : error;

/** Checks the form, tests its servers and saves the account. It uses only hosts that were on screen at the tap. */
export const useConnect = ({ account, discovery, openAdvanced }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const notify = useNotice();
  const { getValues, handleSubmit, trigger } = useFormContext();
  const leave = useLeaveGuard();
  const attempt = useTrustingAttempt();
  const [saveAccount] = useSaveAccountMutation();
  const [{ isBusy, failure, needsCheck }, setState] = useAttemptState();

  const showSaved = () => {
    if (account) {
      notify(t("account.saved"));
      navigation.goBack();
      return;
    }
    dispatch(scopeChosen({}));
    dispatch(filtersCleared());
    // With the first account, the root navigator switches to People by itself.
    if (navigation.getState().routeNames.includes("People")) navigation.popTo("People");
  };

  const save = async ({ typed, ...form }, readOnly) => {
    const hasSmtp = Boolean(cleanHost(form.smtpHost));
    if (!hasSmtp && !readOnly && account?.canSend !== false) return setState({ failure: NO_SMTP });
    setState({ isBusy: true });
    try {
      await attempt((trustedCertificates) =>
        saveAccount({
          id: account?.id,
          form: { ...form, trustedCertificates },
          readOnly: readOnly || !hasSmtp,
        }).unwrap(),
      );
      leave(showSaved);
    } catch (error) {
      setState({ failure: explain(error) });
    }
  };

  const showInvalid = (errors) => {
    const isAdvanced = (name) => !BASIC_FIELDS.includes(name);
    if (!errors.email && Object.keys(errors).some(isAdvanced)) openAdvanced();
  };

  const connect = ({ readOnly = false } = {}) => {
    if (isBusy) return;
    const hasHost = Boolean(cleanHost(getValues("imapHost")));
    if (!hasHost && discovery.provider?.unsupported) {
      const code = "microsoft_no_passwords";
      setState({ failure: { code, message: discovery.provider.notice ?? ERROR_CODES[code][1] } });
    } else if (!hasHost && !discovery.isSettled) {
      discovery.lookUpNow();
      trigger(BASIC_FIELDS);
      setState({ needsCheck: true });
    } else {
      if (!hasHost && discovery.error) discovery.lookUpNow();
      handleSubmit((form) => save(form, readOnly), showInvalid)();
    }
  };

  return { connect, isBusy, failure, needsCheck };
};

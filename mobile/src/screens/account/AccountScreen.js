import { Info, MailPlus } from "lucide-react-native";
import { useEffect, useRef, useState } from "react";
import { useFormContext } from "react-hook-form";
import { Dimensions, Keyboard, View } from "react-native";
import AdvancedPanel from "../../components/account/AdvancedPanel";
import { EMAIL_FIELD, NAME_FIELD, passwordField } from "../../components/account/fieldKinds";
import ServerSummary from "../../components/account/ServerSummary";
import Callout from "../../components/Callout";
import ErrorNotice from "../../components/ErrorNotice";
import FormField from "../../components/FormField";
import FormScreen from "../../components/FormScreen";
import Hero from "../../components/Hero";
import MainButton from "../../components/MainButton";
import { t } from "../../i18n";
import { useConnect } from "./hooks/useConnect";
import { useDiscovery } from "./hooks/useDiscovery";

/** Add Account, or with `account` the same form for editing it. */
const AccountScreen = ({ account }) => {
  const { setFocus } = useFormContext();
  const [isAdvancedOpen, setAdvancedOpen] = useState(Boolean(account));
  const discovery = useDiscovery(!account);
  const { connect, isBusy, failure, needsCheck } = useConnect({
    account,
    discovery,
    openAdvanced: () => setAdvancedOpen(true),
  });
  const { provider } = discovery;

  const scroller = useRef(null);
  useEffect(() => {
    if (failure || needsCheck) requestAnimationFrame(() => scroller.current?.scrollToEnd());
  }, [failure, needsCheck]);

  // The Go key works from anywhere, so it first brings the servers into view if they are hidden.
  const belowServers = useRef(null);
  const connectIfShown = () => {
    const visibleEnd = Keyboard.metrics?.()?.screenY ?? Dimensions.get("window").height;
    belowServers.current.measureInWindow((_x, top) =>
      top <= visibleEnd ? connect() : scroller.current.scrollToEnd(),
    );
  };

  return (
    <FormScreen title={account && t("account.edit")} subtitle={account?.email} scrollRef={scroller}>
      {!account && <Hero icon={MailPlus} size={64} title={t("account.add")} line={t("account.addHint")} />}
      <FormField
        name="email"
        {...EMAIL_FIELD}
        autoComplete="email"
        enterKeyHint="next"
        onBlur={discovery.lookUpNow}
        onSubmitEditing={() => setFocus("displayName")}
      />
      {Boolean(provider?.notice) && failure?.message !== provider.notice && (
        <Callout
          icon={Info}
          tone={provider.unsupported ? "error" : "accent"}
          message={provider.name}
          detail={provider.notice}
        />
      )}
      <FormField
        name="displayName"
        {...NAME_FIELD}
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormField
        name="password"
        {...passwordField(Boolean(account))}
        autoComplete={account ? "off" : "current-password"}
        enterKeyHint="go"
        onSubmitEditing={connectIfShown}
      />
      <AdvancedPanel isOpen={isAdvancedOpen} onToggle={() => setAdvancedOpen(!isAdvancedOpen)} />
      <ServerSummary discovery={discovery} needsCheck={needsCheck} />
      <ErrorNotice
        error={failure}
        retryLabel={t(account ? "account.saveReadOnly" : "account.addReadOnly")}
        onRetry={failure?.service === "smtp" && (() => connect({ readOnly: true }))}
      />
      <View ref={belowServers} collapsable={false}>
        <MainButton
          label={t(account ? "common.save" : "account.connect")}
          loading={isBusy}
          onPress={() => connect()}
        />
      </View>
    </FormScreen>
  );
};

export default AccountScreen;

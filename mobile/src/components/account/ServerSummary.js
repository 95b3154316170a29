import { SearchX, Server } from "lucide-react-native";
import { useWatch } from "react-hook-form";
import { ActivityIndicator, Text, View } from "react-native";
import { cleanHost, cleanText } from "../../../../common/inputRules.js";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";
import { fieldNames } from "../../utils/serverFields";
import Callout from "../Callout";

const describeServer = (form, service) => {
  const { host, port, security } = fieldNames(service);
  if (!cleanHost(form[host])) return [];
  const address = `${cleanHost(form[host])}:${cleanText(form[port])}`;
  return `${service.toUpperCase()} ${address} · ${t(`security.${form[security]}`)}`;
};

/** Stands above Connect and names the servers that will get the password, or says why there are none yet. */
const ServerSummary = ({ discovery, needsCheck }) => {
  const form = useWatch();

  if (cleanHost(form.imapHost)) {
    return (
      <Callout
        icon={Server}
        message={t(needsCheck ? "account.checkServers" : "account.servers")}
        detail={["imap", "smtp"].flatMap((service) => describeServer(form, service)).join("\n")}
      />
    );
  }
  if (discovery.isLooking) {
    return (
      <View role="status" className="min-h-11 flex-row items-center gap-3 px-1">
        <ActivityIndicator color={tokens.accent} />
        <Text className="flex-1 text-sm text-normal">{t("account.looking")}</Text>
      </View>
    );
  }
  if (discovery.error) {
    return <Callout icon={SearchX} message={t("account.lookupFailed")} detail={discovery.error.message} />;
  }
  if (discovery.foundNothing) {
    return (
      <Callout icon={SearchX} message={t("account.notFound", discovery)} detail={t("account.notFoundHint")} />
    );
  }
  return null;
};

export default ServerSummary;

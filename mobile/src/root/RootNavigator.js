import { NavigationContainer } from "@react-navigation/native";
import { useDeferredValue } from "react";
import { t } from "../i18n";
import { useGetAccountsQuery } from "../redux/endpoints/accountEndpoints";
import MailStack from "../stack/MailStack";
import WelcomeStack from "../stack/WelcomeStack";
import { navigationTheme } from "../theme/navigationTheme";

const DOCUMENT_TITLE = { formatter: () => t("common.appName") };

const RootNavigator = () => {
  const accounts = useGetAccountsQuery(undefined, {
    selectFromResult: ({ data }) => ({ exist: data.length > 0 }),
  });
  // The first sync is under way as People mounts, so it is rendered in slices.
  const hasAccount = useDeferredValue(accounts.exist);

  // The key starts each stack afresh: both have an Add Account route, which would otherwise stay open.
  return (
    <NavigationContainer key={hasAccount} theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      {hasAccount ? <MailStack /> : <WelcomeStack />}
    </NavigationContainer>
  );
};

export default RootNavigator;

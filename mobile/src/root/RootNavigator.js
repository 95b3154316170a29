import { NavigationContainer } from "@react-navigation/native";
import { t } from "../i18n";
import { useGetAccountsQuery } from "../redux/endpoints/accountEndpoints";
import MailStack from "../stack/MailStack";
import WelcomeStack from "../stack/WelcomeStack";
import { navigationTheme } from "../theme/navigationTheme";

const DOCUMENT_TITLE = { formatter: () => t("common.appName") };

const RootNavigator = () => {
  const { hasAccount } = useGetAccountsQuery(undefined, {
    selectFromResult: ({ data }) => ({ hasAccount: data?.length > 0 }),
  });

  // The key starts each stack afresh: both have an Add Account route, which would otherwise stay open.
  return (
    <NavigationContainer key={hasAccount} theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      {hasAccount ? <MailStack /> : <WelcomeStack />}
    </NavigationContainer>
  );
};

export default RootNavigator;

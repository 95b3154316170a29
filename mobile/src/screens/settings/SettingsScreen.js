import { Plus } from "lucide-react-native";
import { ScrollView, Text } from "react-native";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import AccountCard from "../../components/settings/AccountCard";
import Card from "../../components/settings/Card";
import LinkRow from "../../components/settings/LinkRow";
import Preferences from "../../components/settings/Preferences";
import { useConfirm } from "../../hooks/useConfirm";
import { useNotice } from "../../hooks/useNotice";
import { t } from "../../i18n";
import { useGetAccountsQuery, useRemoveAccountMutation } from "../../redux/endpoints/accountEndpoints";

const HEADING = "px-1 pt-3 text-[13px] font-bold uppercase tracking-wider text-quiet";

const SettingsScreen = ({ navigation }) => {
  const { data: accounts } = useGetAccountsQuery();
  const [removeAccount] = useRemoveAccountMutation();
  const confirm = useConfirm();
  const notify = useNotice();

  const deleteAccount = async (account) => {
    const isSure = await confirm({
      title: t("settings.deleteTitle", account),
      body: t("settings.deleteBody"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (!isSure) return;
    const { error } = await removeAccount(account.id);
    if (error) notify(error.message);
  };

  return (
    <Screen>
      <ScreenHeader title={t("settings.title")} />
      <ScrollView contentContainerClassName="gap-3 px-4 pb-8">
        <Text role="heading" className={HEADING}>
          {t("settings.accounts")}
        </Text>
        {accounts.map((account) => (
          <AccountCard key={account.id} account={account} onDelete={() => deleteAccount(account)} />
        ))}
        <Card>
          <LinkRow icon={Plus} label={t("account.add")} onPress={() => navigation.navigate("Account")} />
        </Card>
        <Text role="heading" className={HEADING}>
          {t("settings.preferences")}
        </Text>
        <Preferences />
      </ScrollView>
    </Screen>
  );
};

export default SettingsScreen;

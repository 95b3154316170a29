import { useNavigation } from "@react-navigation/native";
import { Pencil, Plus, Trash2 } from "lucide-react-native";
import { Text, View } from "react-native";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";
import { formatFullTime } from "../../utils/formatTime";
import Avatar from "../Avatar";
import IconAction from "../IconAction";
import Card from "./Card";
import LinkRow from "./LinkRow";

const joined = (...parts) => parts.filter(Boolean).join(" · ");

const AccountCard = ({ account, onDelete }) => {
  const navigation = useNavigation();
  const { id: accountId, email, status, lastSyncAt } = account;
  const isWell = status === "ok" || status === "syncing";

  return (
    <Card>
      <View className="flex-row items-center gap-3 px-4 pt-4">
        <Avatar name={account.displayName || email} size={44} />
        <View className="flex-1 gap-0.5">
          <Text className="text-[15px] font-bold text-strong">{email}</Text>
          <Text className={`text-[13px] font-semibold ${isWell ? "text-accent" : "text-error"}`}>
            {joined(t(`status.${status}`), !account.canSend && t("settings.readOnly"))}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center border-b border-border py-1 pl-4 pr-1">
        <Text className="flex-1 text-[13px] text-quiet">
          {lastSyncAt
            ? t("settings.lastSync", { time: formatFullTime(lastSyncAt) })
            : t("settings.neverSynced")}
        </Text>
        <IconAction
          icon={Pencil}
          size={19}
          label={t("settings.editAccount", account)}
          onPress={() => navigation.navigate("Account", { accountId })}
        />
        <IconAction
          icon={Trash2}
          size={19}
          color={tokens.error}
          label={t("settings.deleteAccount", account)}
          onPress={onDelete}
        />
      </View>
      <Text className="px-4 pt-3 text-xs font-semibold text-quiet">{t("settings.identities")}</Text>
      {account.identities.map((identity) => (
        <LinkRow
          key={identity.id}
          label={identity.name || identity.email}
          hint={joined(
            identity.name && identity.email,
            identity.smtpMode === "custom" && identity.smtpHost,
            identity.isDefault && t("identity.default"),
          )}
          spokenLabel={t("identity.editNamed", identity)}
          onPress={() => navigation.navigate("Identity", { accountId, identityId: identity.id })}
        />
      ))}
      <LinkRow
        icon={Plus}
        label={t("identity.add")}
        spokenLabel={t("identity.addTo", account)}
        onPress={() => navigation.navigate("Identity", { accountId })}
      />
    </Card>
  );
};

export default AccountCard;

import { CloudOff } from "lucide-react-native";
import { memo } from "react";
import { Text, View } from "react-native";
import { useSelector } from "react-redux";
import { t } from "../../i18n";
import { useGetAccountsQuery } from "../../redux/endpoints/accountEndpoints";
import { selectIsOnline } from "../../redux/slices/deviceSlice";
import tokens from "../../theme/tokens.json";

const offlineText = (accounts, isOnline) => {
  const emails = accounts.filter(({ status }) => status === "offline").map(({ email }) => email);
  if (!isOnline) return t("banner.offline");
  if (emails.length === 0) return null;
  return t(emails.length === accounts.length ? "banner.offline" : "banner.accountsOffline", { emails });
};

const totalProgress = (accounts) => {
  const sum = (key) => accounts.reduce((count, { progress }) => count + (progress?.[key] ?? 0), 0);
  return { done: sum("done"), total: sum("total") };
};

/** The offline banner, and how far the loading of older mail has come. */
const SyncStatus = () => {
  const { data: accounts } = useGetAccountsQuery();
  const offline = offlineText(accounts, useSelector(selectIsOnline));
  const { done, total } = totalProgress(accounts.filter(({ status }) => status === "syncing"));

  return (
    <>
      {offline && (
        <View
          role="alert"
          className="mx-4 my-1 flex-row items-center gap-2.5 rounded-xl bg-tabBar px-3.5 py-2.5"
        >
          <CloudOff size={16} color={tokens.normal} />
          <Text className="flex-1 text-[13px] text-normal">{offline}</Text>
        </View>
      )}
      {done < total && (
        <View
          role="progressbar"
          aria-label={t("people.loading")}
          aria-valuemin={0}
          aria-valuenow={done}
          aria-valuemax={total}
          className="mx-4 my-1 gap-1.5"
        >
          <Text className="text-xs text-quiet">{t("people.progress", { done, total })}</Text>
          <View className="h-1 overflow-hidden rounded-full bg-border">
            <View className="h-1 bg-accent" style={{ width: `${(100 * done) / total}%` }} />
          </View>
        </View>
      )}
    </>
  );
};

export default memo(SyncStatus);

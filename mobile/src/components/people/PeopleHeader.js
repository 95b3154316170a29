import { useNavigation } from "@react-navigation/native";
import { RefreshCw, Settings } from "lucide-react-native";
import { Platform, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { t } from "../../i18n";
import { useCountPeopleQuery } from "../../redux/endpoints/peopleEndpoints";
import { selectScope } from "../../redux/slices/settingsSlice";
import IconAction from "../IconAction";
import ScopePicker from "./ScopePicker";

const PeopleHeader = ({ hasRows, isRefreshing, onRefresh }) => {
  const navigation = useNavigation();
  // Counting reads every person, so it waits until the first rows are on screen.
  const { data: counts } = useCountPeopleQuery(useSelector(selectScope), { skip: !hasRows });
  const summary = [counts?.people && t("people.count", counts), counts?.unread && t("people.unread", counts)];

  return (
    <View className="pb-3 pl-4 pr-2 pt-3">
      <View className="flex-row items-center">
        <Text role="heading" maxFontSizeMultiplier={1.3} className="text-[28px] font-bold text-strong">
          {t("people.title")}
        </Text>
        <View className="flex-1 flex-row justify-end pl-2 pr-1">
          <ScopePicker />
        </View>
        {/* A browser has no pull to refresh. */}
        {Platform.OS === "web" && (
          <IconAction
            icon={RefreshCw}
            size={20}
            label={t("people.refresh")}
            disabled={isRefreshing}
            onPress={onRefresh}
          />
        )}
        <IconAction
          icon={Settings}
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
      <Text className="min-h-[18px] text-[13px] text-quiet">{summary.filter(Boolean).join(" · ")}</Text>
    </View>
  );
};

export default PeopleHeader;

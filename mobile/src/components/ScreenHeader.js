import { useNavigation } from "@react-navigation/native";
import { ChevronLeft } from "lucide-react-native";
import { Text, View } from "react-native";
import { t } from "../i18n";
import IconAction from "./IconAction";

const ScreenHeader = ({ title, subtitle, right }) => {
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2 py-1">
      <IconAction icon={ChevronLeft} size={26} label={t("common.back")} onPress={() => navigation.goBack()} />
      <View className="flex-1">
        {Boolean(title) && (
          <Text role="heading" numberOfLines={2} className="text-lg font-bold text-strong">
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text numberOfLines={2} className="text-[13px] text-quiet">
            {subtitle}
          </Text>
        )}
      </View>
      {right}
    </View>
  );
};

export default ScreenHeader;

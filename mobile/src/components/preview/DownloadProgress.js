import { Text, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { t } from "../../i18n";

const DownloadProgress = ({ progress }) => (
  <View className="flex-1 justify-center gap-3 px-10">
    <View className="h-1.5">
      <ProgressBar
        animatedValue={progress}
        aria-label={t("preview.downloading")}
        style={{ height: 6, borderRadius: 3 }}
      />
    </View>
    <Text className="text-center text-[13px] text-quiet">
      {t("preview.downloading")} · {Math.floor(progress * 100)}%
    </Text>
  </View>
);

export default DownloadProgress;

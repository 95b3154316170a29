import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { createShimmerPlaceholder } from "react-native-shimmer-placeholder";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";

const Shimmer = createShimmerPlaceholder(LinearGradient);
const COLOURS = [tokens.surface, tokens.border, tokens.surface];
const ROUNDED = { borderRadius: 7 };
const NAME_WIDTHS = [130, 96, 160, 112, 144, 104];

const PeopleSkeleton = () => (
  <View role="progressbar" aria-label={t("people.loading")} className="px-4">
    {NAME_WIDTHS.map((width) => (
      <View key={width} className="flex-row items-center gap-3 py-4">
        <View className="h-12 w-12 rounded-full bg-surface" />
        <View className="flex-1 gap-2">
          <Shimmer
            width={width}
            height={14}
            shimmerColors={COLOURS}
            shimmerStyle={ROUNDED}
            isInteraction={false}
          />
          <View className="h-2.5 w-3/4 rounded-full bg-surface" />
          <View className="h-2.5 w-11/12 rounded-full bg-surface" />
        </View>
      </View>
    ))}
  </View>
);

export default PeopleSkeleton;

import { Forward, Reply, ReplyAll } from "lucide-react-native";
import { Text, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";

export const COMPOSE_ICONS = { reply: Reply, replyAll: ReplyAll, forward: Forward };

/** The first of `modes` is the main action. */
const ReplyBar = ({ modes, onChoose }) => (
  <View className="flex-row gap-2 border-t border-divider px-3 py-2.5">
    {modes.map((mode, index) => {
      const Icon = COMPOSE_ICONS[mode];
      const color = index === 0 ? tokens.background : tokens.normal;
      return (
        <TouchableRipple
          key={mode}
          role="button"
          borderless
          style={{ flex: 1, borderRadius: 22, backgroundColor: index === 0 ? tokens.accent : tokens.surface }}
          onPress={() => onChoose(mode)}
        >
          <View className="min-h-12 flex-row flex-wrap content-center items-center justify-center gap-x-[5px]">
            <Icon size={17} color={color} />
            <Text className="text-[14px] font-semibold" style={{ color }}>
              {t(`conversation.${mode}`)}
            </Text>
          </View>
        </TouchableRipple>
      );
    })}
  </View>
);

export default ReplyBar;

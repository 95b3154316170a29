import { ChevronRight } from "lucide-react-native";
import { Pressable, Text, View } from "react-native";
import tokens from "../../theme/tokens.json";

/** A row that opens something. With `icon` it reads as an action, such as Add. */
const LinkRow = ({ label, hint, spokenLabel, icon: Icon, onPress }) => (
  <Pressable
    role="button"
    aria-label={spokenLabel}
    onPress={onPress}
    className="min-h-[52px] flex-row items-center gap-3 px-4 py-2.5 active:bg-border"
  >
    {Icon && <Icon size={20} color={tokens.accent} />}
    <View className="flex-1 gap-0.5">
      <Text className={`text-[15px] ${Icon ? "font-semibold text-accent" : "text-strong"}`}>{label}</Text>
      {Boolean(hint) && <Text className="text-[13px] text-quiet">{hint}</Text>}
    </View>
    {!Icon && <ChevronRight size={20} color={tokens.quiet} />}
  </Pressable>
);

export default LinkRow;

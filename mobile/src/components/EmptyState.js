import { Text, View } from "react-native";
import tokens from "../theme/tokens.json";
import TextButton from "./TextButton";

/** `action` is `{ label, onPress }`. */
const EmptyState = ({ icon: Icon, title, hint, action }) => (
  <View className="items-center gap-2 px-8 py-16">
    <View className="mb-2 h-16 w-16 items-center justify-center rounded-[20px] border border-border bg-surface">
      <Icon size={28} color={tokens.accent} />
    </View>
    <Text className="text-center text-[17px] font-bold text-strong">{title}</Text>
    {Boolean(hint) && <Text className="max-w-sm text-center text-sm text-quiet">{hint}</Text>}
    {action && <TextButton {...action} />}
  </View>
);

export default EmptyState;

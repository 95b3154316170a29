import { Info } from "lucide-react-native";
import { Text, View } from "react-native";
import tokens from "../../theme/tokens.json";

/** A line on what is not shown, with an optional button as its child. */
const Note = ({ text, children }) => (
  <View className="min-h-11 flex-row items-center gap-2 rounded-xl bg-avatar pl-3 pr-1">
    <Info size={16} color={tokens.normal} />
    <Text className="min-w-0 flex-1 py-2 text-[13px] text-normal">{text}</Text>
    {children}
  </View>
);

export default Note;

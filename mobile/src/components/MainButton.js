import { ActivityIndicator, Pressable, Text } from "react-native";
import tokens from "../theme/tokens.json";

const MainButton = ({ label, loading, disabled, onPress }) => (
  <Pressable
    role="button"
    aria-label={label}
    aria-busy={loading}
    disabled={loading || disabled}
    onPress={onPress}
    className={`min-h-14 flex-row items-center justify-center gap-3 rounded-[22px] bg-accent px-6 active:opacity-80 ${disabled ? "opacity-40" : ""}`}
  >
    {loading && <ActivityIndicator color={tokens.background} />}
    <Text className="text-[17px] font-bold text-background">{label}</Text>
  </Pressable>
);

export default MainButton;

import { Pressable, Text } from "react-native";
import tokens from "../theme/tokens.json";

/** `tone` names a colour token. */
const TextButton = ({ label, tone = "accent", disabled, ...props }) => (
  <Pressable
    role="button"
    disabled={disabled}
    className={`min-h-11 items-center justify-center rounded-full px-3 active:bg-border ${disabled ? "opacity-50" : ""}`}
    {...props}
  >
    <Text className="text-[15px] font-semibold" style={{ color: tokens[tone] }}>
      {label}
    </Text>
  </Pressable>
);

export default TextButton;

import { Pressable } from "react-native";
import tokens from "../theme/tokens.json";

/** A 44 pt button around a lucide icon. */
const IconAction = ({
  icon: Icon,
  label,
  color = tokens.normal,
  fill = "none",
  size = 22,
  disabled,
  ...props
}) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    className={`h-11 w-11 items-center justify-center rounded-full active:bg-border ${disabled ? "opacity-40" : ""}`}
    {...props}
  >
    <Icon size={size} color={color} fill={fill} />
  </Pressable>
);

export default IconAction;

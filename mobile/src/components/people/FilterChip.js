import { Platform, Pressable, View } from "react-native";
import { Chip } from "react-native-paper";
import tokens from "../../theme/tokens.json";

const SHAPE = { borderRadius: 20 };
const OFF = { backgroundColor: tokens.surface, borderColor: tokens.border };
const ON = { backgroundColor: tokens.accent, borderColor: tokens.accent };
const LABEL = { fontSize: 13, fontWeight: "600", letterSpacing: 0, marginLeft: 9, marginRight: 9 };
const STATE = Platform.OS === "web" ? "aria-pressed" : "aria-selected";

/** Paper draws the chip. The button around it gives a 44 pt target, and a state that browsers announce. */
const FilterChip = ({ label, isOn, disabled, hint, onPress }) => (
  <Pressable
    role="button"
    aria-label={label}
    {...{ [STATE]: isOn }}
    accessibilityHint={hint}
    disabled={disabled}
    onPress={onPress}
    className={`min-h-11 justify-center active:opacity-70 ${disabled ? "opacity-40" : ""}`}
  >
    <View aria-hidden className="pointer-events-none">
      <Chip
        accessibilityRole="none"
        style={[SHAPE, isOn ? ON : OFF]}
        textStyle={[LABEL, { color: isOn ? tokens.background : tokens.normal }]}
      >
        {label}
      </Chip>
    </View>
  </Pressable>
);

export default FilterChip;

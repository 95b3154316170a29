import { Pressable, Text, View } from "react-native";
import { Switch } from "react-native-paper";

/** The whole row is the switch, as the drawn one is too small for a thumb. */
const SwitchRow = ({ label, hint, value, onChange }) => (
  <Pressable
    role="switch"
    aria-label={label}
    aria-checked={value}
    accessibilityHint={hint}
    onPress={() => onChange(!value)}
    className="min-h-14 flex-row items-center gap-4 px-4 py-3 active:bg-border"
  >
    <View className="flex-1 gap-0.5">
      <Text className="text-[15px] text-strong">{label}</Text>
      {Boolean(hint) && <Text className="text-[13px] text-quiet">{hint}</Text>}
    </View>
    <View aria-hidden className="pointer-events-none">
      <Switch value={value} />
    </View>
  </Pressable>
);

export default SwitchRow;

import { Text, View } from "react-native";

/** One line of the sheet's heading. FormField's stacked label would leave no room to write above a keyboard. */
const FieldLine = ({ label, error, children }) => (
  <View className={`ml-4 border-b ${error ? "border-error" : "border-border"}`}>
    <View className="min-h-11 flex-row items-center gap-2 pr-1.5">
      <Text aria-hidden className="min-w-[54px] text-sm text-quiet">
        {label}
      </Text>
      {children}
    </View>
    {error && (
      <Text role="alert" className="pb-2 pr-4 text-[13px] text-error">
        {error.message}
      </Text>
    )}
  </View>
);

export default FieldLine;

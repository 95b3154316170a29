import { Text, View } from "react-native";
import tokens from "../theme/tokens.json";

/** A card with an icon, a message and the detail beneath it. `tone` names a colour token. */
const Callout = ({ icon: Icon, tone = "accent", message, detail, children }) => (
  <View
    role={tone === "error" ? "alert" : "status"}
    className={`rounded-2xl border bg-surface p-3.5 ${tone === "error" ? "border-error/40" : "border-border"}`}
  >
    <View className="flex-row gap-3">
      <Icon size={20} color={tokens[tone]} />
      <View className="flex-1 gap-1">
        <Text className="text-sm font-semibold text-strong">{message}</Text>
        {Boolean(detail) && (
          <Text selectable className="text-[13px] leading-[19px] text-normal">
            {detail}
          </Text>
        )}
      </View>
    </View>
    {children && <View className="-mb-2 ml-5 flex-row flex-wrap">{children}</View>}
  </View>
);

export default Callout;

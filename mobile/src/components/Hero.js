import { Text, View } from "react-native";
import tokens from "../theme/tokens.json";

/** The top of an entry screen: an icon in a rounded tile, a heavy title and one line. */
const Hero = ({ icon: Icon, title, line, size }) => (
  <View className="items-center gap-2">
    <View
      className="mb-2 items-center justify-center border border-accent/30 bg-accent/10"
      style={{ width: size, height: size, borderRadius: size * 0.27 }}
    >
      <Icon size={size * 0.45} color={tokens.accent} />
    </View>
    <Text role="heading" className="text-center text-[28px] font-extrabold text-strong">
      {title}
    </Text>
    <Text className="text-center text-[15px] leading-[22px] text-normal">{line}</Text>
  </View>
);

export default Hero;

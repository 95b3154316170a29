import { Text, View } from "react-native";
import { initials } from "../utils/initials";

const Avatar = ({ name, size = 48 }) => (
  <View
    aria-hidden
    className="items-center justify-center rounded-full bg-avatar"
    style={{ width: size, height: size }}
  >
    <Text allowFontScaling={false} className="font-bold text-accent" style={{ fontSize: size * 0.36 }}>
      {initials(name)}
    </Text>
  </View>
);

export default Avatar;

import { View } from "react-native";

const Card = ({ children }) => (
  <View className="overflow-hidden rounded-[20px] border border-border bg-surface">{children}</View>
);

export default Card;

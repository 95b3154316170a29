import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import tokens from "../theme/tokens.json";

const GLOW = [tokens.glow, tokens.background];

/** Background, safe area and a readable width. Leave "bottom" out of `edges` for a bar that pads itself. */
const Screen = ({ edges, gradient, children }) => (
  <View className="flex-1 bg-background">
    {gradient && <LinearGradient colors={GLOW} locations={[0, 0.6]} style={StyleSheet.absoluteFill} />}
    <SafeAreaView edges={edges} style={{ flex: 1 }}>
      <View className="w-full max-w-[760px] flex-1 self-center">{children}</View>
    </SafeAreaView>
  </View>
);

export default Screen;

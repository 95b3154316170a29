import { useFocusEffect } from "@react-navigation/native";
import { Maximize2, Minimize2, X } from "lucide-react-native";
import { useCallback, useState } from "react";
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";
import IconAction from "../IconAction";

const MIN_HEIGHT = 400;

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, justifyContent: "flex-end", pointerEvents: "box-none" },
});

/** A bottom sheet that fills its parent and gives way to the keyboard. An inline one leaves the screen usable. */
const SheetFrame = ({ title, inline, onHeight, onClose, children }) => {
  const insets = useSafeAreaInsets();
  const [isFull, setFull] = useState(false);
  const restingHeight = Math.max(MIN_HEIGHT, useWindowDimensions().height * (inline ? 0.52 : 0.64));

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return undefined;
      const listener = BackHandler.addEventListener("hardwareBackPress", () => {
        onClose();
        return true;
      });
      return () => listener.remove();
    }, [onClose]),
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for that bar can go under it.
      keyboardVerticalOffset={-insets.bottom}
      accessibilityViewIsModal={!inline}
      style={[styles.layer, { paddingTop: insets.top + 8 }]}
    >
      {!inline && (
        <Pressable aria-hidden tabIndex={-1} className="absolute inset-0 bg-scrim" onPress={onClose} />
      )}
      <View
        role="dialog"
        aria-label={t("compose.sheet")}
        onAccessibilityEscape={onClose}
        onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
        className="w-full max-w-[760px] shrink self-center overflow-hidden rounded-t-3xl border border-b-0 border-quiet/40 bg-surface"
        style={{
          height: restingHeight,
          flexGrow: isFull ? 1 : 0,
          paddingBottom: insets.bottom,
          boxShadow: `0 -12px 32px ${tokens.background}`,
        }}
      >
        <View className="flex-row items-center py-1 pl-4 pr-1.5">
          <Text role="heading" numberOfLines={1} className="flex-1 text-[17px] font-bold text-strong">
            {title}
          </Text>
          <IconAction
            icon={isFull ? Minimize2 : Maximize2}
            size={18}
            label={t(isFull ? "compose.shrink" : "compose.expand")}
            onPress={() => setFull(!isFull)}
          />
          <IconAction icon={X} label={t("compose.close")} onPress={onClose} />
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};

export default SheetFrame;

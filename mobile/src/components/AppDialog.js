import { useEffect } from "react";
import { Keyboard, KeyboardAvoidingView, Text, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";

const SHAPE = { width: "90%", maxWidth: 460, maxHeight: "88%", alignSelf: "center", marginHorizontal: 0 };

/** The frame of every dialog. Mount it only while it is open, so that it lies above earlier portals. */
const AppDialog = ({ title, actions, onDismiss, children }) => {
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1">
          <Dialog visible onDismiss={onDismiss} style={SHAPE}>
            <View role="dialog" aria-modal aria-label={title} className="shrink">
              <Text role="heading" className="px-6 pb-3 text-xl font-bold text-strong">
                {title}
              </Text>
              {children}
              <View className="flex-row flex-wrap justify-end gap-x-1 px-3 pb-3 pt-2">{actions}</View>
            </View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
};

export default AppDialog;

import { KeyboardAvoidingView, ScrollView } from "react-native";
import Screen from "./Screen";
import ScreenHeader from "./ScreenHeader";

/** A scrolling form that stays above the keyboard. Android too needs the padding, as it draws edge to edge. */
const FormScreen = ({ title, subtitle, scrollRef, children }) => (
  <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
    <Screen gradient>
      <ScreenHeader title={title} subtitle={subtitle} />
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`w-full max-w-[520px] gap-4 self-center px-5 pb-8 ${title ? "pt-3" : ""}`}
      >
        {children}
      </ScrollView>
    </Screen>
  </KeyboardAvoidingView>
);

export default FormScreen;

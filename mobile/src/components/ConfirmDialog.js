import { ScrollView, Text, View } from "react-native";
import { t } from "../i18n";
import AppDialog from "./AppDialog";
import TextButton from "./TextButton";

/** A fact is `[label, ...pieces]`; a line breaks between pieces rather than inside one. */
const ConfirmDialog = ({ title, body, facts = [], confirmLabel, cancelLabel, destructive, onAnswer }) => (
  <AppDialog
    title={title}
    onDismiss={() => onAnswer(false)}
    actions={
      <>
        <TextButton label={cancelLabel ?? t("common.cancel")} tone="normal" onPress={() => onAnswer(false)} />
        <TextButton
          label={confirmLabel}
          tone={destructive ? "error" : "accent"}
          onPress={() => onAnswer(true)}
        />
      </>
    }
  >
    <ScrollView contentContainerClassName="gap-3 px-6">
      {Boolean(body) && <Text className="text-[15px] leading-[22px] text-normal">{body}</Text>}
      {facts.map(([label, ...pieces]) => (
        <View key={label} className="gap-1 rounded-xl bg-background px-3 py-2">
          <Text className="text-xs font-semibold text-quiet">{label}</Text>
          <View className="flex-row flex-wrap">
            {pieces.map((piece, index) => (
              <Text key={index} selectable className="shrink text-[13px] leading-5 text-strong">
                {piece}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  </AppDialog>
);

export default ConfirmDialog;

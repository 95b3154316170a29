import { ScrollView, Text, View } from "react-native";
import { t } from "../i18n";
import AppDialog from "./AppDialog";
import TextButton from "./TextButton";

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
      {facts.map(([label, value]) => (
        <View key={label} className="gap-1 rounded-xl bg-background px-3 py-2">
          <Text className="text-xs font-semibold text-quiet">{label}</Text>
          <Text selectable className="text-[13px] leading-5 text-strong">
            {value}
          </Text>
        </View>
      ))}
    </ScrollView>
  </AppDialog>
);

export default ConfirmDialog;

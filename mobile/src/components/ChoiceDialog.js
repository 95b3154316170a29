import { Check } from "lucide-react-native";
import { FlatList, Pressable, Text } from "react-native";
import { t } from "../i18n";
import tokens from "../theme/tokens.json";
import AppDialog from "./AppDialog";
import TextButton from "./TextButton";

/** An option is `{ key, label, selected, icon?, indented?, spokenLabel? }`; `onChoose` gets its key. */
const ChoiceDialog = ({ title, options, onChoose, onDismiss }) => {
  // With no `selected` at all, the options are actions.
  const isChoice = options.some(({ selected }) => selected !== undefined);
  const renderOption = ({ item: { key, label, spokenLabel, selected, indented, icon: Icon } }) => (
    <Pressable
      role={isChoice ? "radio" : "button"}
      aria-checked={isChoice ? Boolean(selected) : undefined}
      aria-label={spokenLabel ?? label}
      onPress={() => onChoose(key)}
      className={`min-h-12 flex-row items-center gap-3 py-2 pr-6 active:bg-border ${indented ? "pl-12" : "pl-6"}`}
    >
      {Icon && <Icon size={20} color={selected ? tokens.accent : tokens.quiet} />}
      <Text className={`flex-1 text-[15px] ${selected ? "font-semibold text-accent" : "text-strong"}`}>
        {label}
      </Text>
      {selected && <Check size={20} color={tokens.accent} />}
    </Pressable>
  );

  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      actions={<TextButton label={t("common.cancel")} tone="normal" onPress={onDismiss} />}
    >
      <FlatList
        role={isChoice ? "radiogroup" : undefined}
        data={options}
        initialNumToRender={20}
        renderItem={renderOption}
      />
    </AppDialog>
  );
};

export default ChoiceDialog;

import { ChevronDown } from "lucide-react-native";
import { useState } from "react";
import { useController } from "react-hook-form";
import { Pressable, Text } from "react-native";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";
import ChoiceDialog from "../ChoiceDialog";
import FieldLine from "./FieldLine";

const spell = ({ name, email }) => (name ? `${name} <${email}>` : email);

const FromLine = ({ identities }) => {
  const { field, fieldState } = useController({ name: "identityId" });
  const [isChoosing, setChoosing] = useState(false);
  const shown = identities.find(({ id }) => id === field.value)?.email ?? t("compose.chooseIdentity");
  const error = identities.length === 0 ? { message: t("compose.cannotSend") } : fieldState.error;

  const choose = (id) => {
    field.onChange(id);
    setChoosing(false);
  };

  return (
    <FieldLine label={t("compose.from")} error={error}>
      <Pressable
        role="button"
        aria-label={t("compose.fromChoice", { identity: shown })}
        disabled={identities.length === 0}
        className="min-h-11 flex-1 flex-row items-center gap-2 pr-3 active:opacity-60"
        onPress={() => setChoosing(true)}
      >
        <Text numberOfLines={1} className="flex-1 text-[16px] text-strong">
          {shown}
        </Text>
        <ChevronDown size={18} color={tokens.quiet} />
      </Pressable>
      {isChoosing && (
        <ChoiceDialog
          title={t("compose.from")}
          options={identities.map((one) => ({
            key: one.id,
            label: spell(one),
            selected: one.id === field.value,
          }))}
          onChoose={choose}
          onDismiss={() => setChoosing(false)}
        />
      )}
    </FieldLine>
  );
};

export default FromLine;

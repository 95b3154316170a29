import { ChevronDown, ChevronUp, SlidersHorizontal } from "lucide-react-native";
import { useFormContext } from "react-hook-form";
import { Pressable, Text, View } from "react-native";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";
import FormField from "../FormField";
import { USERNAME_FIELD } from "./fieldKinds";
import ServerFields from "./ServerFields";

/** The fields stay mounted while it is closed, so that they are still checked. */
const AdvancedPanel = ({ isOpen, onToggle }) => {
  const { setValue } = useFormContext();
  const Chevron = isOpen ? ChevronUp : ChevronDown;

  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={onToggle}
        className="min-h-11 flex-row items-center gap-3 px-1 active:opacity-70"
      >
        <SlidersHorizontal size={18} color={tokens.accent} />
        <Text className="flex-1 text-[15px] font-semibold text-accent">{t("account.advanced")}</Text>
        <Chevron size={20} color={tokens.accent} />
      </Pressable>
      <View className="gap-4 pt-2" style={{ display: isOpen ? "flex" : "none" }}>
        <FormField
          name="username"
          {...USERNAME_FIELD}
          hint={t("account.usernameHint")}
          onChangeText={() => setValue("typed.username", true)}
        />
        <View className="my-1 h-px bg-border" />
        <ServerFields service="imap" />
        <View className="my-1 h-px bg-border" />
        <ServerFields service="smtp" isOptional />
      </View>
    </View>
  );
};

export default AdvancedPanel;

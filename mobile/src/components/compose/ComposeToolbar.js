import { Bold, Italic, List, Paperclip, Underline } from "lucide-react-native";
import { Pressable, Text, View } from "react-native";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";
import IconAction from "../IconAction";

const FORMATS = { bold: Bold, italic: Italic, underline: Underline, unorderedList: List };

const ComposeToolbar = ({ formats, onFormat, onAttach, onSend }) => (
  <View className="flex-row items-center border-t border-border py-1.5 pl-1 pr-3">
    <IconAction icon={Paperclip} size={20} label={t("compose.attach")} onPress={onAttach} />
    {Object.entries(FORMATS).map(([name, icon]) => (
      <IconAction
        key={name}
        icon={icon}
        size={20}
        label={t(`compose.${name}`)}
        aria-pressed={formats.includes(name)}
        accessibilityState={{ selected: formats.includes(name) }}
        color={formats.includes(name) ? tokens.accent : tokens.normal}
        onPress={() => onFormat(name)}
      />
    ))}
    <Pressable
      role="button"
      className="ml-auto min-h-11 shrink justify-center rounded-full bg-accent px-5 active:opacity-80"
      onPress={onSend}
    >
      <Text numberOfLines={1} adjustsFontSizeToFit className="text-[15px] font-bold text-background">
        {t("compose.send")}
      </Text>
    </Pressable>
  </View>
);

export default ComposeToolbar;

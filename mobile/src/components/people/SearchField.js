import { Search, X } from "lucide-react-native";
import { useState } from "react";
import { TextInput, View } from "react-native";
import { LIMITS } from "../../../../common/limits.js";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";
import IconAction from "../IconAction";

const SearchField = ({ value, onChangeText }) => {
  const [isFocused, setFocused] = useState(false);

  return (
    <View
      className={`mx-4 min-h-12 flex-row items-center gap-2.5 rounded-2xl border bg-surface pl-4 ${isFocused ? "border-accent" : "border-border"}`}
    >
      <Search size={18} color={tokens.quiet} />
      <TextInput
        role="searchbox"
        aria-label={t("people.search")}
        placeholder={t("people.searchExample")}
        placeholderTextColor={tokens.quiet}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={LIMITS.fieldLength}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        className="min-w-0 flex-1 self-stretch text-[16px] text-strong web:outline-none"
      />
      {Boolean(value) && (
        <IconAction icon={X} size={18} label={t("people.clearSearch")} onPress={() => onChangeText("")} />
      )}
    </View>
  );
};

export default SearchField;

import { Eye, EyeOff } from "lucide-react-native";
import { useState } from "react";
import { useController } from "react-hook-form";
import { Text, View } from "react-native";
import { TextInput } from "react-native-paper";
import { t } from "../i18n";
import tokens from "../theme/tokens.json";
import IconAction from "./IconAction";

const OUTLINE = { borderRadius: 16 };
const BOX = { backgroundColor: tokens.surface, fontSize: 16 };
const ONE_LINE = { ...BOX, height: 52 };

/**
 * A labelled text field of the surrounding react-hook-form form, with its error beneath.
 * `secret` hides the text behind an eye. Other props go to Paper's TextInput.
 */
const FormField = ({ name, label, rules, icon: Icon, hint, secret, onChangeText, onBlur, ...props }) => {
  const { field, fieldState } = useController({ name, rules });
  const [isShown, setShown] = useState(false);
  const { error } = fieldState;

  return (
    <View className="gap-1.5">
      <Text aria-hidden className="text-[13px] font-semibold text-normal">
        {label}
      </Text>
      <View className="justify-center">
        <TextInput
          ref={field.ref}
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={field.value}
          error={Boolean(error)}
          secureTextEntry={secret && !isShown}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance="dark"
          placeholderTextColor={tokens.quiet}
          style={props.multiline ? BOX : ONE_LINE}
          outlineStyle={OUTLINE}
          contentStyle={{ paddingLeft: Icon ? 46 : 16, paddingRight: secret ? 50 : 16 }}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onBlur={() => {
            field.onBlur();
            onBlur?.();
          }}
          {...props}
        />
        {Icon && (
          <View className="pointer-events-none absolute left-4">
            <Icon size={20} color={tokens.accent} />
          </View>
        )}
        {secret && (
          <View className="absolute right-1">
            <IconAction
              icon={isShown ? EyeOff : Eye}
              size={20}
              label={t(isShown ? "common.hidePassword" : "common.showPassword")}
              onPress={() => setShown(!isShown)}
            />
          </View>
        )}
      </View>
      {error && (
        <Text role="alert" className="text-[13px] text-error">
          {error.message}
        </Text>
      )}
      {!error && Boolean(hint) && <Text className="text-[13px] text-quiet">{hint}</Text>}
    </View>
  );
};

export default FormField;

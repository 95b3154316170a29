import { useController } from "react-hook-form";
import { TextInput } from "react-native";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";
import FieldLine from "./FieldLine";

const TextLine = ({ name, children, ...props }) => {
  const { field, fieldState } = useController({ name });
  const label = t(`compose.${name}`);

  return (
    <FieldLine label={label} error={fieldState.error}>
      <TextInput
        ref={field.ref}
        aria-label={label}
        aria-invalid={fieldState.invalid}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        keyboardAppearance="dark"
        selectionColor={tokens.accent}
        className="min-h-11 min-w-0 flex-1 px-0 text-[16px] text-strong web:outline-none"
        {...props}
      />
      {children}
    </FieldLine>
  );
};

export default TextLine;

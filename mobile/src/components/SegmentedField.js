import { useController } from "react-hook-form";
import { Pressable, Text, View } from "react-native";

/** One choice among a few `{ key, label }` options, as a field of the surrounding form. */
const SegmentedField = ({ name, label, options, warning, onChoose }) => {
  const { field } = useController({ name });

  return (
    <View className="gap-1.5">
      <Text aria-hidden className="text-[13px] font-semibold text-normal">
        {label}
      </Text>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row rounded-2xl border border-border bg-surface p-1"
      >
        {options.map((option) => {
          const isChosen = option.key === field.value;
          return (
            <Pressable
              key={option.key}
              role="radio"
              aria-checked={isChosen}
              onPress={() => {
                field.onChange(option.key);
                onChoose?.(option.key);
              }}
              className={`min-h-11 shrink grow items-center justify-center rounded-xl px-2 active:opacity-70 ${isChosen ? "bg-accent" : ""}`}
            >
              <Text className={`text-sm font-semibold ${isChosen ? "text-background" : "text-normal"}`}>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
      {Boolean(warning) && <Text className="text-[13px] text-error">{warning}</Text>}
    </View>
  );
};

export default SegmentedField;

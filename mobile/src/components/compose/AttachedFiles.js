import { X } from "lucide-react-native";
import { useController } from "react-hook-form";
import { Text, View } from "react-native";
import { t } from "../../i18n";
import FileChip from "../conversation/FileChip";
import IconAction from "../IconAction";
import Spinner from "../Spinner";

const AttachedFiles = ({ isCopying }) => {
  const { field, fieldState } = useController({ name: "attachments" });
  if (field.value.length === 0 && !isCopying) return null;

  return (
    <View className="gap-2 px-4 pt-3">
      {fieldState.error && (
        <Text role="alert" className="text-[13px] text-error">
          {fieldState.error.message}
        </Text>
      )}
      {field.value.map((file) => (
        <FileChip key={file.id} file={file}>
          <IconAction
            icon={X}
            size={18}
            label={t("compose.removeFile", { name: file.fileName })}
            onPress={() => field.onChange(field.value.filter(({ id }) => id !== file.id))}
          />
        </FileChip>
      ))}
      {isCopying && <Spinner />}
    </View>
  );
};

export default AttachedFiles;

import { ArrowDownLeft, ArrowUpRight } from "lucide-react-native";
import { memo } from "react";
import { Text, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";
import { formatSize } from "../../utils/formatSize";
import { formatListTime } from "../../utils/formatTime";
import FileIcon from "./FileIcon";

const AttachmentRow = ({ attachment, onOpen }) => {
  const { fileName, sizeBytes, date, direction } = attachment;
  const facts = [formatSize(sizeBytes), formatListTime(date), t(`file.${direction}`)];
  const Arrow = direction === "out" ? ArrowUpRight : ArrowDownLeft;

  return (
    <TouchableRipple
      role="button"
      aria-label={[fileName, ...facts].join(", ")}
      onPress={() => onOpen(attachment)}
    >
      <View className="mx-4 flex-row items-center gap-3 border-b border-divider py-3">
        <View className="h-12 w-12 items-center justify-center rounded-[14px] bg-avatar">
          <FileIcon file={attachment} size={22} />
        </View>
        <View className="flex-1 gap-[3px]">
          <Text numberOfLines={1} ellipsizeMode="middle" className="text-[15px] font-medium text-strong">
            {fileName}
          </Text>
          <Text className="text-[13px] text-quiet">{facts.join(" · ")}</Text>
        </View>
        <Arrow size={18} color={tokens.quiet} />
      </View>
    </TouchableRipple>
  );
};

export default memo(AttachmentRow);

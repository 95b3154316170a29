import { memo, useState } from "react";
import { Image, Text, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useThumbnail } from "../../hooks/useThumbnail";
import { t } from "../../i18n";
import { extensionOf } from "../../utils/fileKind";
import FileIcon from "./FileIcon";

const AttachmentTile = ({ attachment, columns, isVisible, onOpen }) => {
  const uri = useThumbnail(attachment, isVisible);
  const [isBroken, setIsBroken] = useState(false);
  const { fileName } = attachment;

  return (
    <TouchableRipple
      role="button"
      aria-label={fileName}
      borderless
      style={{ width: `${100 / columns}%`, padding: 5, borderRadius: 20 }}
      onPress={() => onOpen(attachment)}
    >
      <View className="gap-1.5">
        <View className="aspect-square items-center justify-center gap-1.5 overflow-hidden rounded-2xl border border-border bg-surface">
          {uri && !isBroken ? (
            <Image
              source={{ uri }}
              accessibilityLabel={t("file.thumbnail", { name: fileName })}
              onError={() => setIsBroken(true)}
              style={{ width: "100%", height: "100%" }}
            />
          ) : (
            <>
              <FileIcon file={attachment} size={32} />
              <Text className="text-[12px] font-bold text-normal">
                {extensionOf(fileName).toUpperCase() || t("file.other")}
              </Text>
            </>
          )}
        </View>
        <Text numberOfLines={1} ellipsizeMode="middle" className="px-0.5 text-[12px] text-normal">
          {fileName}
        </Text>
      </View>
    </TouchableRipple>
  );
};

export default memo(AttachmentTile);

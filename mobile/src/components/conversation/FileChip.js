import { Text, View } from "react-native";
import { formatSize } from "../../utils/formatSize";
import FileIcon from "../person/FileIcon";

/** A file of a message or a draft, with an optional button as its child. */
const FileChip = ({ file, children }) => (
  <View className="min-h-11 flex-row items-center gap-2.5 rounded-xl border border-border pl-3">
    <FileIcon file={file} size={18} />
    <Text numberOfLines={1} ellipsizeMode="middle" className="flex-1 text-[14px] text-strong">
      {file.fileName}
    </Text>
    <Text className={`text-[12px] text-quiet ${children ? "" : "pr-3"}`}>{formatSize(file.sizeBytes)}</Text>
    {children}
  </View>
);

export default FileChip;

import { File, FileArchive, FileImage, FileMusic, FilePlay, FileText, FileType } from "lucide-react-native";
import tokens from "../../theme/tokens.json";
import { fileKind } from "../../utils/fileKind";

const ICONS = {
  image: FileImage,
  pdf: FileText,
  text: FileType,
  audio: FileMusic,
  video: FilePlay,
  archive: FileArchive,
  other: File,
};

const FileIcon = ({ file, size }) => {
  const Icon = ICONS[fileKind(file)];
  return <Icon size={size} color={tokens.accent} strokeWidth={1.75} />;
};

export default FileIcon;

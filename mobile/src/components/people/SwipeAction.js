import { Archive, Mail, MailOpen, Star, StarOff, Trash2 } from "lucide-react-native";
import { Pressable, Text } from "react-native";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";

export const ACTION_WIDTH = 78;

/** Each action's icon, ground and ink. */
const LOOKS = {
  read: [MailOpen, tokens.accent, tokens.background],
  unread: [Mail, tokens.accent, tokens.background],
  star: [Star, tokens.avatar, tokens.strong],
  unstar: [StarOff, tokens.avatar, tokens.strong],
  archive: [Archive, tokens.avatar, tokens.strong],
  delete: [Trash2, tokens.error, tokens.background],
};

const SwipeAction = ({ action, onPress }) => {
  const [Icon, backgroundColor, color] = LOOKS[action];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="items-center justify-center gap-1 active:opacity-70"
      style={{ width: ACTION_WIDTH, backgroundColor }}
    >
      <Icon size={20} color={color} />
      <Text maxFontSizeMultiplier={1.2} className="text-center text-xs font-semibold" style={{ color }}>
        {t(`swipe.${action}`)}
      </Text>
    </Pressable>
  );
};

export default SwipeAction;

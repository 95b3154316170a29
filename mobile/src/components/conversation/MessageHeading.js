import { Paperclip, Star } from "lucide-react-native";
import { Text, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";
import { formatFullTime, formatListTime } from "../../utils/formatTime";
import Avatar from "../Avatar";

/** The top of a message's card. A tap opens or folds the card. */
const MessageHeading = ({ message, isOpen, onPress }) => {
  const sender = message.from.name || message.from.address || t("common.unknownSender");
  const time = formatFullTime(message.date);
  const label = [sender, !message.isRead && t("reading.unread"), time, !isOpen && message.snippet];

  return (
    <TouchableRipple
      role="button"
      aria-label={label.filter(Boolean).join(", ")}
      aria-expanded={isOpen}
      style={{ flex: 1 }}
      onPress={onPress}
    >
      <View className={`flex-row items-center gap-2.5 p-3 ${isOpen ? "pr-0" : ""}`}>
        <Avatar name={sender} size={38} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1.5">
            {!message.isRead && <View className="h-2 w-2 rounded-full bg-accent" />}
            <Text numberOfLines={1} className="flex-1 text-[15px] font-semibold text-strong">
              {sender}
            </Text>
            {!isOpen && message.attachments.length > 0 && <Paperclip size={14} color={tokens.quiet} />}
            {!isOpen && message.isStarred && <Star size={14} color={tokens.accent} fill={tokens.accent} />}
            {!isOpen && <Text className="text-[12px] text-quiet">{formatListTime(message.date)}</Text>}
          </View>
          <Text numberOfLines={isOpen ? 2 : 1} className="text-[13px] text-quiet">
            {isOpen ? time : message.snippet}
            {message.inTrash && ` · ${t("conversation.inTrash")}`}
          </Text>
        </View>
      </View>
    </TouchableRipple>
  );
};

export default MessageHeading;

import { Paperclip, Star } from "lucide-react-native";
import { memo } from "react";
import { Text, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";
import { formatListTime } from "../../utils/formatTime";

const ConversationRow = ({ row, onOpen }) => {
  const subject = row.subject || t("reading.noSubject");
  const isUnread = row.unread > 0;
  const time = formatListTime(row.date);
  const label = [
    subject,
    t("reading.messageCount", { count: row.messageCount }),
    isUnread && t("reading.unreadCount", { count: row.unread }),
    row.starred && t("reading.starred"),
    row.hasAttachments && t("reading.hasAttachments"),
    time,
  ];

  return (
    <TouchableRipple role="button" aria-label={label.filter(Boolean).join(", ")} onPress={() => onOpen(row)}>
      <View className="mx-4 gap-1 border-b border-divider py-3.5">
        <View className="flex-row items-center gap-2">
          <Text
            numberOfLines={1}
            className={`shrink text-[15px] ${isUnread ? "font-bold text-strong" : "font-medium text-normal"}`}
          >
            {subject}
          </Text>
          {row.messageCount > 1 && <Text className="text-[13px] text-quiet">{row.messageCount}</Text>}
          <Text className={`ml-auto shrink-0 text-[12px] ${isUnread ? "text-accent" : "text-quiet"}`}>
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text numberOfLines={2} className="min-w-0 flex-1 text-[13px] leading-[18px] text-quiet">
            {row.snippet}
          </Text>
          {row.hasAttachments && <Paperclip size={15} color={tokens.quiet} />}
          {row.starred && <Star size={15} color={tokens.accent} fill={tokens.accent} />}
          {isUnread && (
            <View className="min-w-5 items-center rounded-full bg-accent px-1.5 py-0.5">
              <Text className="text-[12px] font-bold text-background">{row.unread}</Text>
            </View>
          )}
        </View>
      </View>
    </TouchableRipple>
  );
};

export default memo(ConversationRow);

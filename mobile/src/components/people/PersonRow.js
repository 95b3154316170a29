import { Paperclip, Star } from "lucide-react-native";
import { memo } from "react";
import { Pressable, Text, View } from "react-native";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";
import { formatListTime } from "../../utils/formatTime";
import Avatar from "../Avatar";

const PersonRow = ({ person, today, onPress, accessibilityActions, onAccessibilityAction }) => {
  const { unread, starred, hasAttachments, snippet } = person;
  const name = person.name || person.email || t("common.unknownSender");
  const subject = person.subject || t("people.noSubject");
  const time = formatListTime(person.lastMessageAt, today);
  const spoken = [
    name,
    unread && t("people.unread", person),
    starred && t("people.starred"),
    hasAttachments && t("people.hasAttachments"),
    subject,
    time,
  ];

  return (
    <Pressable
      testID="person-row"
      role="button"
      aria-label={spoken.filter(Boolean).join(", ")}
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={onAccessibilityAction}
      onPress={onPress}
      className="select-none flex-row items-center gap-3 bg-background pl-4 active:bg-surface"
    >
      <Avatar name={person.name || person.email} />
      <View className="flex-1 gap-0.5 border-b border-divider py-3 pr-4">
        <View className="flex-row items-center gap-1.5">
          <Text
            numberOfLines={1}
            className={`flex-1 text-[15px] ${unread ? "font-bold text-strong" : "font-semibold text-normal"}`}
          >
            {name}
          </Text>
          {Boolean(hasAttachments) && <Paperclip size={13} color={tokens.quiet} />}
          {Boolean(starred) && <Star size={13} color={tokens.accent} fill={tokens.accent} />}
          <Text className={`text-xs ${unread ? "font-semibold text-accent" : "text-quiet"}`}>{time}</Text>
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 gap-0.5">
            <Text
              numberOfLines={1}
              className={`text-[13px] ${unread ? "font-medium text-strong" : "text-normal"}`}
            >
              {subject}
            </Text>
            {/* The space keeps the row's height while its snippet is on the way. */}
            <Text numberOfLines={1} className="text-[13px] text-quiet">
              {snippet || "\u00a0"}
            </Text>
          </View>
          {unread > 0 && (
            <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5">
              <Text className="text-[11px] font-bold text-background">{unread > 999 ? "999+" : unread}</Text>
            </View>
          )}
        </View>
      </View>
    </Pressable>
  );
};

export default memo(PersonRow);

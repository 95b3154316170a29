import { FlatList, Text, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { t } from "../../i18n";
import Avatar from "../Avatar";

const nameOf = ({ name, email }) => name || email || t("common.unknownSender");

const Participants = ({ participants, onOpen }) => (
  <FlatList
    horizontal
    role="group"
    aria-label={t("conversation.participants")}
    data={[...participants].sort((a, b) => a.isMe - b.isMe)}
    keyExtractor={({ email }) => email}
    showsHorizontalScrollIndicator={false}
    style={{ flexGrow: 0, flexShrink: 0 }}
    contentContainerStyle={{ gap: 8, paddingHorizontal: 12, paddingTop: 4, paddingBottom: 10 }}
    renderItem={({ item }) => (
      <TouchableRipple
        role="button"
        aria-label={item.isMe ? t("conversation.me") : nameOf(item)}
        disabled={item.personId === null}
        borderless
        style={{ borderRadius: 22 }}
        onPress={() => onOpen(item.personId)}
      >
        <View className="min-h-11 flex-row items-center gap-2 rounded-full border border-border pl-1.5 pr-3.5">
          <Avatar name={nameOf(item)} size={30} />
          <Text numberOfLines={1} className="max-w-[180px] text-[13px] font-medium text-normal">
            {item.isMe ? t("conversation.me") : nameOf(item)}
          </Text>
        </View>
      </TouchableRipple>
    )}
  />
);

export default Participants;

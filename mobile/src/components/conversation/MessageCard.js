import { EllipsisVertical, Star } from "lucide-react-native";
import { memo } from "react";
import { Text, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";
import { formatSize } from "../../utils/formatSize";
import IconAction from "../IconAction";
import AddressLines from "./AddressLines";
import FileChip from "./FileChip";
import MessageBody from "./MessageBody";
import MessageHeading from "./MessageHeading";
import Note from "./Note";

/** The screen's header may cut a longer one. */
const SHORT_SUBJECT = 56;
const FILLED = { color: tokens.accent, fill: tokens.accent };

/** `on` holds the handlers, each called with the message: toggle, star, more and loadImages; and preview. */
const MessageCard = ({ message, isOpen, isVisible, showsImages, heights, on }) => (
  <View
    role="article"
    className={`mx-3 mb-2.5 overflow-hidden rounded-[18px] border bg-surface ${
      message.direction === "out" ? "border-accent" : "border-border"
    }`}
  >
    <View className="flex-row items-center">
      <MessageHeading message={message} isOpen={isOpen} onPress={() => on.toggle(message)} />
      {isOpen && (
        <>
          <IconAction
            icon={Star}
            {...(message.isStarred && FILLED)}
            label={t(message.isStarred ? "conversation.unstar" : "conversation.star")}
            onPress={() => on.star(message)}
          />
          <IconAction
            icon={EllipsisVertical}
            label={t("conversation.more")}
            onPress={() => on.more(message)}
          />
        </>
      )}
    </View>
    {isOpen && (
      <View className="gap-2.5 px-3 pb-3.5">
        {message.subject.length > SHORT_SUBJECT && (
          <Text selectable className="text-sm font-semibold text-strong">
            {message.subject}
          </Text>
        )}
        <AddressLines message={message} />
        {Boolean(message.note) && <Note text={message.note} />}
        <MessageBody
          message={message}
          isVisible={isVisible}
          heights={heights}
          showsImages={showsImages}
          onLoadImages={() => on.loadImages(message)}
        />
        {message.attachments.map((attachment) => (
          <TouchableRipple
            key={attachment.partId}
            role="button"
            aria-label={`${attachment.fileName}, ${formatSize(attachment.sizeBytes)}`}
            borderless
            style={{ borderRadius: 12 }}
            onPress={() => on.preview(attachment)}
          >
            <FileChip file={attachment} />
          </TouchableRipple>
        ))}
      </View>
    )}
  </View>
);

export default memo(MessageCard);

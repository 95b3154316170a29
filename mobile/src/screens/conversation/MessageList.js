import { useMemo, useState } from "react";
import { FlatList } from "react-native";
import MessageCard from "../../components/conversation/MessageCard";
import TextButton from "../../components/TextButton";
import { useVisibleKeys } from "../../hooks/useVisibleKeys";
import { t } from "../../i18n";
import { useOpenMessages } from "./hooks/useOpenMessages";

const keyOf = ({ id }) => String(id);

/** `bottomRoom` is the height of whatever covers the end of the list. */
const MessageList = ({ messages, bottomRoom, apply, onMore, onPreview }) => {
  const { listed, earlier, showEarlier, open, toggle } = useOpenMessages(messages);
  const { visibleKeys, listProps } = useVisibleKeys();
  const [withImages, setWithImages] = useState(() => new Set());
  const [heights] = useState(() => new Map());

  // The list starts at this one, so its body need not wait for the list to be laid out.
  const [firstOpen] = open;

  const on = useMemo(
    () => ({
      toggle,
      star: (message) => apply([message], message.isStarred ? "unstar" : "star"),
      more: onMore,
      loadImages: ({ id }) => setWithImages((ids) => new Set(ids).add(id)),
      preview: onPreview,
    }),
    [toggle, apply, onMore, onPreview],
  );

  return (
    <FlatList
      {...listProps}
      data={listed}
      keyExtractor={keyOf}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={5}
      // On Android a web view that is detached and attached again comes back blank.
      removeClippedSubviews={false}
      contentContainerStyle={{ paddingBottom: bottomRoom }}
      ListHeaderComponent={
        earlier > 0 ? (
          <TextButton label={t("conversation.earlier", { count: earlier })} onPress={showEarlier} />
        ) : null
      }
      renderItem={({ item }) => (
        <MessageCard
          message={item}
          isOpen={open.has(item.id)}
          isVisible={item.id === firstOpen || visibleKeys.has(keyOf(item))}
          showsImages={withImages.has(item.id)}
          heights={heights}
          on={on}
        />
      )}
    />
  );
};

export default MessageList;

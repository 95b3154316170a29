import { useState } from "react";
import { View } from "react-native";
import { useOpenLink } from "../../hooks/useOpenLink";
import { t } from "../../i18n";
import HtmlView from "../../platform/HtmlView";
import { useGetMessageBodyQuery } from "../../redux/endpoints/readingEndpoints";
import ErrorNotice from "../ErrorNotice";
import TextButton from "../TextButton";
import Spinner from "../Spinner";
import Note from "./Note";
import PlainBody from "./PlainBody";

const GUESSED_HEIGHT = 96;

/**
 * Fetched once it has been on screen. `heights` outlives the row, so that a body that the list dropped and
 * mounts again takes the same room and nothing jumps.
 */
const MessageBody = ({ message, isVisible, heights, showsImages, onLoadImages }) => {
  const [wasSeen, setWasSeen] = useState(isVisible);
  if (isVisible && !wasSeen) setWasSeen(true);
  const { data: body, error, isFetching, refetch } = useGetMessageBodyQuery(message.id, { skip: !wasSeen });
  const openLink = useOpenLink();
  const height = heights.get(message.id) ?? GUESSED_HEIGHT;

  if (error && !isFetching) return <ErrorNotice error={error} onRetry={refetch} />;
  if (!body) {
    return (
      <View className="justify-center" style={{ height }}>
        <Spinner />
      </View>
    );
  }

  const html = (showsImages && body.htmlWithImages) || body.html;
  return (
    <>
      {Boolean(body.note) && body.note !== message.note && <Note text={body.note} />}
      {Boolean(body.htmlWithImages) && !showsImages && (
        <Note text={t("conversation.imagesBlocked")}>
          <TextButton label={t("conversation.loadImages")} onPress={onLoadImages} />
        </Note>
      )}
      <View
        className={html && body.hasOwnColours ? "overflow-hidden rounded-[10px]" : ""}
        onLayout={({ nativeEvent }) => heights.set(message.id, nativeEvent.layout.height || height)}
      >
        {html ? (
          <HtmlView
            html={html}
            allowImages={showsImages}
            onWhite={body.hasOwnColours}
            label={t("conversation.body")}
            initialHeight={height}
            onLink={openLink}
          />
        ) : (
          <PlainBody text={body.text} onLink={openLink} />
        )}
      </View>
    </>
  );
};

export default MessageBody;

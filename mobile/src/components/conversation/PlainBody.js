import { useState } from "react";
import { Text } from "react-native";
import { t } from "../../i18n";
import { splitLinks } from "../../utils/splitLinks";
import TextButton from "../TextButton";

/** Laying out megabytes of text at once would freeze the screen. */
const STEP_CHARACTERS = 20_000;

const PlainBody = ({ text, onLink }) => {
  const [length, setLength] = useState(STEP_CHARACTERS);
  if (!text.trim())
    return <Text className="text-[14px] italic text-quiet">{t("conversation.emptyBody")}</Text>;

  return (
    <>
      <Text selectable className="text-[15px] leading-[22px] text-normal">
        {splitLinks(text.slice(0, length).trimEnd()).map((piece, index) =>
          piece.isLink ? (
            <Text
              key={index}
              role="link"
              className="text-accent underline"
              onPress={() => onLink(piece.text)}
            >
              {piece.text}
            </Text>
          ) : (
            piece.text
          ),
        )}
      </Text>
      {text.length > length && (
        <TextButton label={t("conversation.showMore")} onPress={() => setLength(length + STEP_CHARACTERS)} />
      )}
    </>
  );
};

export default PlainBody;

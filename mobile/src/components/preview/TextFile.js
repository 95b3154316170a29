import { useEffect, useMemo, useState } from "react";
import { FlatList, Platform, Text } from "react-native";
import { t } from "../../i18n";
import { readFileBytes } from "../../platform/files";
import { textPages } from "../../utils/textPages";
import Spinner from "../Spinner";

const MONOSPACE = { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) };

/** Reads on as the user scrolls. */
const TextFile = ({ uri, label, onError }) => {
  const nextPage = useMemo(() => textPages((start, length) => readFileBytes(uri, start, length)), [uri]);
  const [pages, setPages] = useState([]);
  const [wanted, setWanted] = useState(1);
  const isComplete = Boolean(pages.at(-1)?.isLast);

  useEffect(() => {
    nextPage().then((page) => setPages((shown) => [...shown, page]), onError);
  }, [nextPage, wanted, onError]);

  // A list that mounts empty can miss a quick scroll to its end, and would never read on.
  if (pages.length === 0) return <Spinner />;

  return (
    <FlatList
      aria-label={label}
      data={pages}
      keyExtractor={(_page, index) => String(index)}
      renderItem={({ item, index }) => (
        <Text selectable className="text-[13px] leading-[19px] text-normal" style={MONOSPACE}>
          {item.text || (index === 0 && item.isLast ? t("preview.emptyFile") : "")}
        </Text>
      )}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      onEndReached={() => isComplete || setWanted(pages.length + 1)}
      onEndReachedThreshold={3}
      ListFooterComponent={isComplete ? null : <Spinner />}
      contentContainerStyle={{ padding: 16 }}
    />
  );
};

export default TextFile;

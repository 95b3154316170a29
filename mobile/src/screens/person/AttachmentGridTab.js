import { useWindowDimensions } from "react-native";
import AttachmentTile from "../../components/person/AttachmentTile";
import PagedList from "../../components/person/PagedList";
import { useVisibleKeys } from "../../hooks/useVisibleKeys";
import { attachmentKey, usePersonAttachments } from "./hooks/usePersonAttachments";

const MIN_TILE_WIDTH = 120;
const MAX_COLUMNS = 5;

const AttachmentGridTab = ({ route }) => {
  const { open, listProps } = usePersonAttachments(route.params.personId);
  const visible = useVisibleKeys();
  const columns = Math.max(
    2,
    Math.min(MAX_COLUMNS, Math.floor(useWindowDimensions().width / MIN_TILE_WIDTH)),
  );

  return (
    <PagedList
      // A FlatList cannot change its number of columns.
      key={columns}
      numColumns={columns}
      columnWrapperStyle={{ paddingHorizontal: 11, paddingTop: 6 }}
      initialNumToRender={6}
      {...listProps}
      {...visible.listProps}
      renderItem={({ item }) => (
        <AttachmentTile
          attachment={item}
          columns={columns}
          isVisible={visible.visibleKeys.has(attachmentKey(item))}
          onOpen={open}
        />
      )}
    />
  );
};

export default AttachmentGridTab;

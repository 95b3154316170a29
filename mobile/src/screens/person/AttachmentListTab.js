import AttachmentRow from "../../components/person/AttachmentRow";
import PagedList from "../../components/person/PagedList";
import { usePersonAttachments } from "./hooks/usePersonAttachments";

const AttachmentListTab = ({ route }) => {
  const { open, listProps } = usePersonAttachments(route.params.personId);
  return (
    <PagedList {...listProps} renderItem={({ item }) => <AttachmentRow attachment={item} onOpen={open} />} />
  );
};

export default AttachmentListTab;

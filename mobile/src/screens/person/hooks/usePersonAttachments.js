import { useNavigation } from "@react-navigation/native";
import { Paperclip } from "lucide-react-native";
import { useCallback } from "react";
import { useSelector } from "react-redux";
import { t } from "../../../i18n";
import { useGetPersonAttachmentsInfiniteQuery } from "../../../redux/endpoints/readingEndpoints";
import { selectScope } from "../../../redux/slices/settingsSlice";

export const attachmentKey = ({ messageId, partId }) => `${messageId}/${partId}`;

/** What the list and the grid share: `listProps` for PagedList, and `open` for a tap. */
export const usePersonAttachments = (personId) => {
  const navigation = useNavigation();
  const scope = useSelector(selectScope);
  const query = useGetPersonAttachmentsInfiniteQuery({ personId, scope });
  const open = useCallback((attachment) => navigation.navigate("Preview", { attachment }), [navigation]);
  const empty = { icon: Paperclip, title: t("person.noFiles"), hint: t("person.noFilesHint") };
  return { open, listProps: { query, empty, keyExtractor: attachmentKey } };
};

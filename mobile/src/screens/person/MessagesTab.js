import { MessagesSquare } from "lucide-react-native";
import { useCallback } from "react";
import { useSelector } from "react-redux";
import ConversationRow from "../../components/person/ConversationRow";
import PagedList from "../../components/person/PagedList";
import { t } from "../../i18n";
import { useGetPersonConversationsInfiniteQuery } from "../../redux/endpoints/readingEndpoints";
import { selectScope } from "../../redux/slices/settingsSlice";

const MessagesTab = ({ navigation, route }) => {
  const scope = useSelector(selectScope);
  const query = useGetPersonConversationsInfiniteQuery({ personId: route.params.personId, scope });
  const open = useCallback(
    ({ conversationId, messageId }) => navigation.navigate("Conversation", { conversationId, messageId }),
    [navigation],
  );

  return (
    <PagedList
      query={query}
      empty={{ icon: MessagesSquare, title: t("person.noMessages"), hint: t("person.noMessagesHint") }}
      keyExtractor={(row) => String(row.conversationId)}
      renderItem={({ item }) => <ConversationRow row={item} onOpen={open} />}
    />
  );
};

export default MessagesTab;

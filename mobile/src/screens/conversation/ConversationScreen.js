import { MailX } from "lucide-react-native";
import { useCallback, useEffect, useRef, useState } from "react";
import { useSelector } from "react-redux";
import Participants from "../../components/conversation/Participants";
import ReplyBar from "../../components/conversation/ReplyBar";
import EmptyState from "../../components/EmptyState";
import LoadState from "../../components/LoadState";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import { t } from "../../i18n";
import { useGetConversationQuery } from "../../redux/endpoints/readingEndpoints";
import { selectScope } from "../../redux/slices/settingsSlice";
import { useComposer } from "../compose/hooks/useComposer";
import { useMarkRead } from "./hooks/useMarkRead";
import { useMessageTriage } from "./hooks/useMessageTriage";
import MessageList from "./MessageList";
import MessageMenu, { composeModes } from "./MessageMenu";

const NO_MESSAGES = [];

const ConversationScreen = ({ navigation, route }) => {
  const scope = useSelector(selectScope);
  const { data, error, refetch } = useGetConversationQuery({ ...route.params, scope });
  const messages = data?.messages ?? NO_MESSAGES;
  const newest = messages.at(-1);
  const apply = useMessageTriage(scope);
  const composer = useComposer({ inline: true });
  const [menuMessage, setMenuMessage] = useState(null);
  useMarkRead(messages, apply);

  // With its last message moved or deleted there is nothing to stay for, unless a reply is being written.
  const hadMessages = useRef(false);
  const isGone = Boolean(data) && !newest;
  const isWriting = Boolean(composer.sheet);
  useEffect(() => {
    if (newest) hadMessages.current = true;
    if (isGone && hadMessages.current && !isWriting && navigation.isFocused()) navigation.goBack();
  }, [newest, isGone, isWriting, navigation]);

  const compose = (mode, message) => composer.open({ mode, messageId: message.id });
  const preview = useCallback((attachment) => navigation.navigate("Preview", { attachment }), [navigation]);

  return (
    <>
      <Screen>
        <ScreenHeader
          title={newest ? data.subject || t("reading.noSubject") : ""}
          subtitle={newest && t("reading.messageCount", { count: messages.length })}
        />
        {(error || !data) && <LoadState error={error} onRetry={refetch} />}
        {isGone && (
          <EmptyState icon={MailX} title={t("conversation.gone")} hint={t("conversation.goneHint")} />
        )}
        {newest && (
          <>
            <Participants
              participants={data.participants}
              onOpen={(personId) => navigation.push("Person", { personId })}
            />
            <MessageList
              messages={messages}
              bottomRoom={composer.height}
              apply={apply}
              onMore={setMenuMessage}
              onPreview={preview}
            />
            {!isWriting && (
              <ReplyBar modes={composeModes(newest)} onChoose={(mode) => compose(mode, newest)} />
            )}
          </>
        )}
        {menuMessage && (
          <MessageMenu
            message={menuMessage}
            scope={scope}
            apply={apply}
            onCompose={compose}
            onClose={() => setMenuMessage(null)}
          />
        )}
      </Screen>
      {composer.sheet}
    </>
  );
};

export default ConversationScreen;

import { Archive, FolderInput, Mail, MailOpen, Trash2 } from "lucide-react-native";
import { useState } from "react";
import ChoiceDialog from "../../components/ChoiceDialog";
import { COMPOSE_ICONS } from "../../components/conversation/ReplyBar";
import { useDeleteMail } from "../../hooks/useDeleteMail";
import { t } from "../../i18n";
import { useGetAccountsQuery } from "../../redux/endpoints/accountEndpoints";

const ICONS = {
  ...COMPOSE_ICONS,
  read: MailOpen,
  unread: Mail,
  move: FolderInput,
  archive: Archive,
  delete: Trash2,
  destroy: Trash2,
};

export const composeModes = (message) => (message.canReply ? ["reply", "replyAll", "forward"] : ["forward"]);

/** The actions on one message, and then the folders if the action is Move. */
const MessageMenu = ({ message, scope, apply, onCompose, onClose }) => {
  const { data: accounts = [] } = useGetAccountsQuery();
  const deleteMail = useDeleteMail();
  const [isMoving, setIsMoving] = useState(false);

  if (isMoving) {
    const folders = accounts.find(({ id }) => id === message.accountId)?.folders ?? [];
    const move = (folderId) => {
      onClose();
      const { name } = folders.find(({ id }) => id === folderId);
      apply([message], "move", { folderId, done: t("conversation.moved", { folder: name }) });
    };
    return (
      <ChoiceDialog
        title={t("conversation.moveTo")}
        options={folders.map(({ id, name }) => ({ key: id, label: name }))}
        onChoose={move}
        onDismiss={onClose}
      />
    );
  }

  const actions = [
    ...composeModes(message),
    message.isRead ? "unread" : "read",
    "move",
    message.canArchive && "archive",
    message.inTrash ? "destroy" : "delete",
  ].filter(Boolean);

  const choose = (action) => {
    if (action === "move") return setIsMoving(true);
    onClose();
    if (action === "delete" || action === "destroy") return deleteMail({ messageIds: [message.id], scope });
    if (action === "archive") return apply([message], action, { done: t("conversation.archived") });
    if (action === "read" || action === "unread") return apply([message], action);
    return onCompose(action, message);
  };

  return (
    <ChoiceDialog
      title={message.from.name || message.from.address || t("common.unknownSender")}
      options={actions.map((key) => ({ key, icon: ICONS[key], label: t(`conversation.${key}`) }))}
      onChoose={choose}
      onDismiss={onClose}
    />
  );
};

export default MessageMenu;

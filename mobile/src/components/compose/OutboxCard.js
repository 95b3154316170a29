import { Paperclip } from "lucide-react-native";
import { Text, View } from "react-native";
import { t } from "../../i18n";
import tokens from "../../theme/tokens.json";
import { formatListTime } from "../../utils/formatTime";
import TextButton from "../TextButton";
import { STATUSES, statusOf } from "./outboxStatus";

/** Pairs of what went wrong and the server's own words. */
const troubles = ({ error, refused }, status) =>
  [
    error && status === "unsure" && [error.message, t("outbox.unsureHint")],
    error && status === "failed" && [error.message, error.detail],
    error && status === "queued" && [t("outbox.willRetry", { reason: error.message }), error.detail],
    ...refused.map(({ address, detail }) => [t("outbox.refused", { address }), detail]),
  ].filter(Boolean);

const OutboxCard = ({ entry, onAction }) => {
  const status = statusOf(entry);
  const { icon: Icon, tone, actions } = STATUSES[status];
  const recipients = [entry.to, entry.cc, entry.bcc].filter((field) => field.trim()).join(", ");

  return (
    <View role="article" className="gap-1 rounded-[18px] border border-border bg-surface p-3.5">
      <View className="mb-1 flex-row items-center gap-2">
        <Icon size={16} color={tokens[tone]} />
        <Text className="flex-1 text-[13px] font-semibold" style={{ color: tokens[tone] }}>
          {t(`outbox.${status}`)}
        </Text>
        {entry.attachments.length > 0 && <Paperclip size={14} color={tokens.quiet} />}
        <Text className="text-xs text-quiet">{formatListTime(entry.updatedAt)}</Text>
      </View>
      <Text numberOfLines={2} className="text-[15px] font-semibold text-strong">
        {entry.subject.trim() || t("reading.noSubject")}
      </Text>
      <Text numberOfLines={2} className="text-[13px] text-quiet">
        {recipients ? t("outbox.to", { recipients }) : t("outbox.noRecipients")}
      </Text>
      {troubles(entry, status).map(([trouble, detail]) => (
        <View key={trouble} className="mt-1.5 gap-0.5 rounded-xl bg-background px-3 py-2">
          <Text className="text-[13px] font-semibold text-strong">{trouble}</Text>
          {Boolean(detail) && (
            <Text selectable className="text-[13px] text-normal">
              {detail}
            </Text>
          )}
        </View>
      ))}
      {actions.length > 0 && (
        <View className="-mb-2 -ml-3 flex-row flex-wrap">
          {actions.map((action) => (
            <TextButton
              key={action}
              label={t(`outbox.${action}`)}
              tone={action === "discard" ? "normal" : "accent"}
              onPress={() => onAction(action, entry)}
            />
          ))}
        </View>
      )}
    </View>
  );
};

export default OutboxCard;

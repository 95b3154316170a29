import { useNavigation } from "@react-navigation/native";
import { ChevronRight } from "lucide-react-native";
import { Pressable, Text } from "react-native";
import { t } from "../../i18n";
import { useGetOutboxQuery } from "../../redux/endpoints/outboxEndpoints";
import tokens from "../../theme/tokens.json";
import { STATUSES, statusOf } from "./outboxStatus";

/** A slim row that counts what is in the outbox and leads there. Nothing while it is empty. */
const OutboxLink = () => {
  const navigation = useNavigation();
  const { data: entries = [] } = useGetOutboxQuery();
  const counts = Object.keys(STATUSES)
    .map((status) => ({ status, count: entries.filter((entry) => statusOf(entry) === status).length }))
    .filter(({ count }) => count > 0);
  if (counts.length === 0) return null;

  const { icon: Icon, tone } = STATUSES[counts[0].status];
  const summary = counts.map(({ status, count }) => t(`outbox.count.${status}`, { count })).join(", ");
  return (
    <Pressable
      role="button"
      aria-label={`${t("outbox.title")}, ${summary}`}
      className="mx-4 mb-2 min-h-11 flex-row items-center gap-2.5 rounded-2xl border border-border bg-surface px-3.5 active:bg-border"
      onPress={() => navigation.navigate("Outbox")}
    >
      <Icon size={18} color={tokens[tone]} />
      <Text className="text-sm font-semibold text-strong">{t("outbox.title")}</Text>
      <Text numberOfLines={1} className="flex-1 text-[13px]" style={{ color: tokens[tone] }}>
        {summary}
      </Text>
      <ChevronRight size={18} color={tokens.quiet} />
    </Pressable>
  );
};

export default OutboxLink;

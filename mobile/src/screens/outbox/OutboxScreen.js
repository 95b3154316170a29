import { Send } from "lucide-react-native";
import { FlatList } from "react-native";
import OutboxCard from "../../components/compose/OutboxCard";
import EmptyState from "../../components/EmptyState";
import LoadState from "../../components/LoadState";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import { useConfirm } from "../../hooks/useConfirm";
import { useNotice } from "../../hooks/useNotice";
import { useTrustCertificate } from "../../hooks/useTrustCertificate";
import { t } from "../../i18n";
import { useTrustCertificateMutation } from "../../redux/endpoints/accountEndpoints";
import {
  useDiscardDraftMutation,
  useGetOutboxQuery,
  useRetrySendMutation,
} from "../../redux/endpoints/outboxEndpoints";
import { useComposer } from "../compose/hooks/useComposer";

const OutboxScreen = () => {
  const { data: entries, error, refetch } = useGetOutboxQuery();
  const [retrySend] = useRetrySendMutation();
  const [discardDraft] = useDiscardDraftMutation();
  const [trustCertificate] = useTrustCertificateMutation();
  const askToTrust = useTrustCertificate();
  const composer = useComposer();
  const confirm = useConfirm();
  const notify = useNotice();

  const retry = async ({ id, accountId, error: failure }) => {
    const certificate = failure?.certificate;
    if (certificate) {
      if (!(await askToTrust(certificate))) return;
      await trustCertificate({ id: accountId, certificate }).unwrap();
    }
    await retrySend(id).unwrap();
  };

  const dismiss = ({ id }) => discardDraft(id).unwrap();

  const discard = async (entry) => {
    const question = { title: t("outbox.discardTitle"), body: t("outbox.discardBody") };
    if (await confirm({ ...question, confirmLabel: t("outbox.discard"), destructive: true }))
      await dismiss(entry);
  };

  const edit = async ({ id }) => composer.open({ outboxId: id });

  const actions = { retry, sendAgain: retry, dismiss, discard, edit };
  const act = (action, entry) => actions[action](entry).catch((failure) => notify(failure.message));

  return (
    <>
      <Screen>
        <ScreenHeader title={t("outbox.title")} />
        {entries ? (
          <FlatList
            data={entries}
            renderItem={({ item }) => <OutboxCard entry={item} onAction={act} />}
            ListEmptyComponent={
              <EmptyState icon={Send} title={t("outbox.empty")} hint={t("outbox.emptyHint")} />
            }
            contentContainerClassName="gap-2.5 p-3"
          />
        ) : (
          <LoadState error={error} onRetry={refetch} />
        )}
      </Screen>
      {composer.sheet}
    </>
  );
};

export default OutboxScreen;

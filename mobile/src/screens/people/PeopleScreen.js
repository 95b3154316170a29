import { Inbox, SearchX, SquarePen } from "lucide-react-native";
import { useCallback, useState } from "react";
import { View } from "react-native";
import { FAB } from "react-native-paper";
import OutboxLink from "../../components/compose/OutboxLink";
import EmptyState from "../../components/EmptyState";
import ErrorNotice from "../../components/ErrorNotice";
import AccountBanners from "../../components/people/AccountBanners";
import FilterChips from "../../components/people/FilterChips";
import PeopleHeader from "../../components/people/PeopleHeader";
import PeopleList from "../../components/people/PeopleList";
import PeopleSkeleton from "../../components/people/PeopleSkeleton";
import SearchField from "../../components/people/SearchField";
import SyncStatus from "../../components/people/SyncStatus";
import Screen from "../../components/Screen";
import { useMailClient } from "../../hooks/useMailClient";
import { t } from "../../i18n";
import { useGetAccountsQuery } from "../../redux/endpoints/accountEndpoints";
import { isInScope } from "../../utils/scopes";
import { useComposer } from "../compose/hooks/useComposer";
import { usePeople } from "./hooks/usePeople";
import { usePeopleView } from "./hooks/usePeopleView";
import { useRowActions } from "./hooks/useRowActions";

const FAB_PLACE = { position: "absolute", right: 16, bottom: 16, borderRadius: 22 };
const composeIcon = ({ size, color }) => <SquarePen size={size} color={color} />;
const isOnFirstSync = ({ status, lastSyncAt }) => !lastSyncAt && (status === "syncing" || status === "ok");

const PeopleScreen = ({ navigation }) => {
  const client = useMailClient();
  const { view, isNarrowed, searchText, setSearchText, widen } = usePeopleView();
  const { rows, isCurrent, error, retry, hasMore, loadMore } = usePeople(view);
  const onAction = useRowActions(view);
  const onOpen = useCallback((personId) => navigation.navigate("Person", { personId }), [navigation]);
  const composer = useComposer();
  const [isRefreshing, setRefreshing] = useState(false);
  const { awaitsMail } = useGetAccountsQuery(undefined, {
    selectFromResult: ({ data }) => ({
      awaitsMail: data.some((account) => isInScope(account, view.scope) && isOnFirstSync(account)),
    }),
  });

  const refresh = async () => {
    setRefreshing(true);
    await client.sync.now();
    setRefreshing(false);
  };

  const renderEmpty = () => {
    if (error) return null;
    if (rows && isNarrowed) {
      const action = { label: t("people.clearFilters"), onPress: widen };
      return <EmptyState icon={SearchX} title={t("people.noMatch")} action={action} />;
    }
    if (!isCurrent || awaitsMail) return <PeopleSkeleton />;
    return <EmptyState icon={Inbox} title={t("people.noMail")} hint={t("people.noMailHint")} />;
  };

  return (
    <>
      <Screen>
        <PeopleHeader hasRows={Boolean(rows)} isRefreshing={isRefreshing} onRefresh={refresh} />
        <SearchField value={searchText} onChangeText={setSearchText} />
        <FilterChips />
        <SyncStatus />
        <OutboxLink />
        <PeopleList
          view={view}
          rows={rows}
          hasMore={hasMore}
          isRefreshing={isRefreshing}
          onRefresh={refresh}
          onEndReached={loadMore}
          onOpen={onOpen}
          onAction={onAction}
          empty={renderEmpty()}
          header={
            <View className="px-4">
              <AccountBanners />
              <ErrorNotice error={error} onRetry={retry} />
            </View>
          }
        />
        <FAB
          icon={composeIcon}
          accessibilityLabel={t("people.compose")}
          style={FAB_PLACE}
          onPress={() => composer.open({ mode: "new", accountId: view.scope.accountId })}
        />
      </Screen>
      {composer.sheet}
    </>
  );
};

export default PeopleScreen;

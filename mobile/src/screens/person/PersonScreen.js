import { useSelector } from "react-redux";
import LoadState from "../../components/LoadState";
import PersonHeader from "../../components/person/PersonHeader";
import Screen from "../../components/Screen";
import { useGetPersonQuery } from "../../redux/endpoints/readingEndpoints";
import { selectScope } from "../../redux/slices/settingsSlice";
import { useComposer } from "../compose/hooks/useComposer";
import PersonTabs from "./PersonTabs";

const PersonScreen = ({ route }) => {
  const { personId } = route.params;
  const scope = useSelector(selectScope);
  const { data: person, error, refetch } = useGetPersonQuery({ personId, scope });
  const composer = useComposer();

  return (
    <>
      <Screen edges={["top", "left", "right"]}>
        <PersonHeader
          person={person}
          onWrite={() => composer.open({ mode: "new", to: person.email, accountId: scope.accountId })}
        />
        {error && <LoadState error={error} onRetry={refetch} />}
        <PersonTabs personId={personId} />
      </Screen>
      {composer.sheet}
    </>
  );
};

export default PersonScreen;

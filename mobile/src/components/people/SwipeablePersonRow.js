import { memo, useRef, useState } from "react";
import { View } from "react-native";
import { SwipeRow } from "react-native-swipe-list-view";
import { t } from "../../i18n";
import PersonRow from "./PersonRow";
import SwipeAction, { ACTION_WIDTH } from "./SwipeAction";

const OPEN = 2 * ACTION_WIDTH;

/** Takes a person's fields as separate props, so that a refetch renders only the rows that changed. */
const SwipeablePersonRow = ({ today, onOpen, onAction, onSwipe, setScrollEnabled, ...person }) => {
  const row = useRef(null);
  const [isSwiped, setSwiped] = useState(false);
  const isDragging = useRef(false);
  const actions = [
    person.unread ? "read" : "unread",
    person.starred ? "unstar" : "star",
    "archive",
    "delete",
  ];

  const begin = () => {
    isDragging.current = true;
    setSwiped(true);
    onSwipe(row.current);
  };
  // A browser ends a drag with a click, which comes before this timer.
  const release = () => setTimeout(() => (isDragging.current = false));

  const press = () => {
    if (isDragging.current) return;
    if (isSwiped) return row.current.closeRow();
    onSwipe(null);
    onOpen(person.personId);
  };

  const renderAction = (action) => (
    <SwipeAction
      key={action}
      action={action}
      onPress={() => {
        row.current.closeRow();
        onAction(person.personId, action);
      }}
    />
  );

  return (
    <SwipeRow
      ref={row}
      leftOpenValue={OPEN}
      rightOpenValue={-OPEN}
      stopLeftSwipe={OPEN}
      stopRightSwipe={-OPEN}
      directionalDistanceChangeThreshold={10}
      swipeToOpenPercent={30}
      friction={12}
      tension={90}
      restSpeedThreshold={20}
      restDisplacementThreshold={1}
      closeOnRowPress={false}
      disableHiddenLayoutCalculation
      setScrollEnabled={setScrollEnabled}
      swipeGestureBegan={begin}
      onRowOpen={release}
      onRowClose={release}
      onRowDidClose={() => setSwiped(isDragging.current)}
    >
      <View className="flex-1 flex-row">
        {isSwiped && (
          <>
            {actions.slice(0, 2).map(renderAction)}
            <View className="flex-1" />
            {actions.slice(2).map(renderAction)}
          </>
        )}
      </View>
      <PersonRow
        person={person}
        today={today}
        onPress={press}
        accessibilityActions={actions.map((name) => ({ name, label: t(`swipe.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }) => onAction(person.personId, nativeEvent.actionName)}
      />
    </SwipeRow>
  );
};

export default memo(SwipeablePersonRow);

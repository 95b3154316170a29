import dayjs from "dayjs";
import { useCallback, useEffect, useRef } from "react";
import { FlatList, Keyboard, RefreshControl } from "react-native";
import { useIsForeground } from "../../hooks/useIsForeground";
import tokens from "../../theme/tokens.json";
import Spinner from "../Spinner";
import SwipeablePersonRow from "./SwipeablePersonRow";

// Leaves the last row clear of the Compose button.
const CONTENT = { paddingBottom: 88 };
const keyOf = ({ personId }) => String(personId);

/** Renders a few rows at a time, so that taps and scrolling get their turn during a large sync. */
const PeopleList = ({
  view,
  rows,
  hasMore,
  header,
  empty,
  isRefreshing,
  onRefresh,
  onEndReached,
  onOpen,
  onAction,
}) => {
  const list = useRef(null);
  const swiped = useRef(null);

  // Rows are memoised, so they are told the day: last night's "23:10" is "Yesterday" on coming back.
  useIsForeground();
  const today = dayjs().startOf("day").valueOf();

  const onSwipe = useCallback((row) => {
    if (swiped.current !== row) swiped.current?.closeRow();
    swiped.current = row;
  }, []);
  // A swipe must not also scroll, and state here would render every row in the middle of the gesture.
  const setScrollEnabled = useCallback(
    (scrollEnabled) => list.current?.setNativeProps?.({ scrollEnabled }),
    [],
  );

  useEffect(() => {
    onSwipe(null);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [view, onSwipe]);

  const renderRow = useCallback(
    ({ item }) => (
      <SwipeablePersonRow
        {...item}
        today={today}
        onOpen={onOpen}
        onAction={onAction}
        onSwipe={onSwipe}
        setScrollEnabled={setScrollEnabled}
      />
    ),
    [today, onOpen, onAction, onSwipe, setScrollEnabled],
  );

  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      onScrollBeginDrag={() => {
        onSwipe(null);
        Keyboard.dismiss();
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={hasMore ? <Spinner /> : null}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={tokens.accent}
          colors={[tokens.accent]}
          progressBackgroundColor={tokens.surface}
        />
      }
    />
  );
};

export default PeopleList;

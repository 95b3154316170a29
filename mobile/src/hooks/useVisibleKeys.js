import { useState } from "react";

/** Which rows of a FlatList are on screen. Spread `listProps` on the list. Rows that fly past never count. */
export const useVisibleKeys = () => {
  const [visibleKeys, setVisibleKeys] = useState(() => new Set());
  // A FlatList allows neither of these to change.
  const [listProps] = useState(() => ({
    viewabilityConfig: { itemVisiblePercentThreshold: 0, minimumViewTime: 30 },
    onViewableItemsChanged: ({ viewableItems }) =>
      setVisibleKeys(new Set(viewableItems.map(({ key }) => key))),
  }));
  return { visibleKeys, listProps };
};

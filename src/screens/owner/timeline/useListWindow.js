import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useRef, useState } from "react";

const PAGE_SIZE = 30;

/**
 * Gives FlashList `rows` a page at a time, so that a save lays out only the rows scrolled through.
 *
 * It also contains a FlashList fault (Shopify/flash-list#2231): a list that a navigator hides with
 * `display: none` measures each row as empty, mounts all of its data and loses its scroll offset.
 */
export function useListWindow(listRef, rows) {
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const scrollOffset = useRef(0);
  const data = useMemo(() => rows.slice(0, rowCount), [rowCount, rows]);

  useFocusEffect(
    useCallback(() => {
      const offset = scrollOffset.current;
      const restoreOffset = () => listRef.current?.scrollToOffset({ offset, animated: false });
      // The first frame measures the rows again.
      let frameId = requestAnimationFrame(() => (frameId = requestAnimationFrame(restoreOffset)));
      return () => cancelAnimationFrame(frameId);
    }, [listRef]),
  );

  return {
    data,
    onEndReachedThreshold: 1.5,
    onEndReached() {
      if (navigation.isFocused() && rowCount < rows.length) setRowCount(rowCount + PAGE_SIZE);
    },
    onScroll({ nativeEvent }) {
      if (navigation.isFocused()) scrollOffset.current = nativeEvent.contentOffset.y;
    },
  };
}

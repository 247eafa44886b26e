import { useEffect, useEffectEvent, useRef } from 'react';

/** Covers the padding above the first row, and shows part of the neighboring row. */
const SCROLL_MARGIN = 64;

/**
 * Scrolls so that the row with visibleId stays in view when its index changes.
 * @param {{ current: import('react-native').ScrollView }} scrollViewRef
 * @param {string[]} ids the rows, from the top
 * @param {string | null} visibleId
 * @returns {{ scrollViewProps: object, recordRowLayout: (id: string, event: object) => void }}
 */
export function useVisibleRow(scrollViewRef, ids, visibleId) {
  const layoutRef = useRef({ offset: 0, viewportHeight: 0, rowHeights: new Map() });
  const index = ids.indexOf(visibleId);

  function scrollToRow() {
    if (index < 0) return;
    const { offset, viewportHeight, rowHeights } = layoutRef.current;
    const sumHeights = (count) => ids.slice(0, count).reduce((sum, id) => sum + (rowHeights.get(id) ?? 0), 0);
    const minOffset = sumHeights(index + 1) + SCROLL_MARGIN - viewportHeight;
    const y = Math.min(Math.max(offset, minOffset), sumHeights(index));
    if (y !== offset) scrollViewRef.current.scrollTo({ y });
  }

  const handleIndexChange = useEffectEvent(scrollToRow);
  useEffect(() => handleIndexChange(), [index]);

  return {
    recordRowLayout: (id, event) => layoutRef.current.rowHeights.set(id, event.nativeEvent.layout.height),
    scrollViewProps: {
      scrollEventThrottle: 16,
      onScroll: (event) => (layoutRef.current.offset = event.nativeEvent.contentOffset.y),
      onLayout: (event) => (layoutRef.current.viewportHeight = event.nativeEvent.layout.height),
      onContentSizeChange: scrollToRow,
    },
  };
}

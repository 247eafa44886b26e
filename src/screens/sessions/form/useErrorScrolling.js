import { useRef } from 'react';

import { useTheme } from '../../../context/ThemeContext';

/**
 * Scrolls a form to its first error. Pass `scrollViewRef` to the scroll view, and give each of its direct children the
 * `onLayout` that `createLayoutHandler(fieldNames)` returns.
 */
export function useErrorScrolling() {
  const { spacing } = useTheme();
  const scrollViewRef = useRef(null);
  const offsetsByFieldRef = useRef({});

  const createLayoutHandler = (fieldNames) => (event) =>
    fieldNames.forEach((name) => (offsetsByFieldRef.current[name] = event.nativeEvent.layout.y));

  function scrollToFirstError(fieldNames) {
    const offset = Math.min(...fieldNames.map((name) => offsetsByFieldRef.current[name] ?? 0));
    scrollViewRef.current?.scrollTo({ y: Math.max(offset - spacing.md, 0) });
  }

  return { scrollViewRef, createLayoutHandler, scrollToFirstError };
}

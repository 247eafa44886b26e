import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Leaves part of the previous step visible above the current one. */
const TOP_MARGIN = 96;

/** Scrolls a checklist to a step, from the layouts of the list and of its steps. */
export function useStepScrolling() {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const listOffsetRef = useRef(0);
  const stepOffsetsRef = useRef(new Map());

  return {
    scrollViewRef,
    recordListLayout(event) {
      listOffsetRef.current = event.nativeEvent.layout.y;
    },
    recordStepLayout: (stepId, event) => stepOffsetsRef.current.set(stepId, event.nativeEvent.layout.y),
    scrollToStep(stepId) {
      const y = listOffsetRef.current + (stepOffsetsRef.current.get(stepId) ?? 0) - TOP_MARGIN;
      scrollViewRef.current.scrollTo({ y: Math.max(y, 0), animated: !isMotionReduced });
    },
  };
}

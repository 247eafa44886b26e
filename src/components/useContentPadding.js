import { useContext } from 'react';

import { useTheme } from '../context/ThemeContext';
import { ScreenContext } from './ScreenContext';

const FLOATING_BUTTON_CLEARANCE = 72;

/**
 * Returns the `contentContainerStyle` of a list inside `Screen`: padding 16, clear of the bottom safe area.
 * @param {{ hasFloatingButton?: boolean }} [options]
 */
export function useContentPadding({ hasFloatingButton = false } = {}) {
  const { spacing } = useTheme();
  const { bottomInset } = useContext(ScreenContext);
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg + bottomInset + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
  };
}

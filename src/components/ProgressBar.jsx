import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../context/ThemeContext';

/**
 * A determinate progress bar.
 * @param {object} props
 * @param {string} props.label The accessible name.
 * @param {number} props.value From 0 to `max`.
 * @param {number} [props.max]
 * @param {string} [props.color] A key of `theme.colors`.
 */
export function ProgressBar({ label, value, max = 1, color = 'primary', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = max > 0 ? Math.round(100 * Math.min(Math.max(value / max, 0), 1)) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill },
}));

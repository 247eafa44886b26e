import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatRatio } from '../../domain/figures';

const VALUE_WIDTH = 36;
const LABEL_WIDTH_PERCENT = 32;
const MAX_LABEL_WIDTH_PERCENT = 50;

/**
 * The mean catches of some sessions as a labelled bar.
 * @param {{ label: string, catchCount: number, sessionCount: number, maxMean: number, isMuted?: boolean }} props
 */
export function MeanBar({ label, catchCount, sessionCount, maxMean, isMuted = false }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const percent = catchCount > 0 ? (100 * catchCount) / sessionCount / maxMean : 0;
  const labelWidth = `${Math.min(LABEL_WIDTH_PERCENT * fontScale, MAX_LABEL_WIDTH_PERCENT)}%`;
  const color = isMuted ? 'textSecondary' : 'text';

  return (
    <View style={styles.row}>
      <AppText variant="caption" color={color} numberOfLines={1} style={{ width: labelWidth }}>
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, isMuted && styles.mutedBar, { width: `${percent}%` }]} />
      </View>
      <AppText variant="label" weight="bold" align="right" style={{ minWidth: VALUE_WIDTH * fontScale }}>
        {formatRatio(catchCount, sessionCount)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  track: { flex: 1 },
  bar: { minWidth: 3, height: 12, borderRadius: radii.pill, backgroundColor: colors.primary },
  mutedBar: { backgroundColor: colors.muted },
}));

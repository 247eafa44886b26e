import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { createThemedStyles } from '../../context/ThemeContext';
import { NO_FIGURE } from '../../domain/figures';
import { formatInteger } from '../../domain/text';

/**
 * How much of one free limit is used.
 * @param {{ label: string, count?: number, limit: number }} props count is undefined until it has loaded
 */
export function UsageMeter({ label, count, limit }) {
  const styles = useStyles();
  return (
    <View style={styles.meter}>
      <View>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="heading">{`${count === undefined ? NO_FIGURE : formatInteger(count)} of ${limit}`}</AppText>
      </View>
      <ProgressBar label={`${label} used`} value={count ?? 0} max={limit} color={count >= limit ? 'star' : 'primary'} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  meter: { flex: 1, justifyContent: 'space-between', gap: spacing.sm },
}));

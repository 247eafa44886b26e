import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { describeSyncProgress } from './describeSyncStatus';

/**
 * The current phase of a sync, with a bar if its total is known and a spinner if not.
 * @param {{ progress: import('../../stores/syncStore').SyncProgress }} props
 */
export function SyncProgress({ progress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, countText } = describeSyncProgress(progress);
  const hasTotal = progress.totalCount !== null;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {!hasTotal && <ActivityIndicator aria-hidden color={colors.primary} />}
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {countText}
        </AppText>
      </View>
      {hasTotal && <ProgressBar label={label} value={progress.completedCount} max={progress.totalCount} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1 },
}));

import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { createThemedStyles } from '../../context/ThemeContext';
import { listResults } from '../../domain/figures';
import { formatRigName } from '../../domain/rigs';

/**
 * The totals of two rigs, as bars that grow outwards from their labels.
 * @param {{ left: { rig: object, totals: object }, right: { rig: object, totals: object } }} props
 */
export function ResultsCard({ left, right }) {
  const styles = useStyles();
  const rightResults = listResults(right.totals);

  return (
    <Card title="Results">
      {listResults(left.totals).map((leftResult, index) => {
        const rightResult = rightResults[index];
        const maxValue = Math.max(leftResult.value, rightResult.value);
        const getBarWidth = ({ value }) => ({ width: `${maxValue > 0 ? (100 * value) / maxValue : 0}%` });
        const description = `${leftResult.label}: ${formatRigName(left.rig)} ${leftResult.text}, ${formatRigName(right.rig)} ${rightResult.text}`;
        return (
          <View key={leftResult.label} accessible role="group" aria-label={description} style={styles.row}>
            <AppText variant="bodyStrong" style={styles.figure}>
              {leftResult.text}
            </AppText>
            <View style={styles.track}>
              <View style={[styles.bar, styles.leftBar, getBarWidth(leftResult)]} />
            </View>
            <AppText variant="small" color="textSecondary" align="center" style={styles.label}>
              {leftResult.label}
            </AppText>
            <View style={styles.track}>
              <View style={[styles.bar, styles.rightBar, getBarWidth(rightResult)]} />
            </View>
            <AppText variant="bodyStrong" align="right" style={styles.figure}>
              {rightResult.text}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  figure: { minWidth: 44, fontVariant: ['tabular-nums'] },
  label: { minWidth: 82, flexShrink: 1 },
  track: { flex: 1 },
  bar: { height: 10, borderRadius: radii.pill },
  leftBar: { alignSelf: 'flex-end', backgroundColor: colors.primary },
  rightBar: { backgroundColor: colors.secondary },
}));

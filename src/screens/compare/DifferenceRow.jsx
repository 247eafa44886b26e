import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ColorSwatch } from '../../components/diagram/ColorSwatch';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { isDifferent } from '../../domain/compare';
import { NO_FIGURE } from '../../domain/figures';

const STATUS_LABELS = { same: 'Same', changed: 'Changed', added: 'Added', removed: 'Removed' };

function describeRow(row) {
  const values = isDifferent(row) ? `${row.leftValue ?? 'none'} to ${row.rightValue ?? 'none'}` : row.leftValue;
  return `${row.label}, ${row.status}: ${values}`;
}

/**
 * One attribute of two rigs. A difference is marked by a word as well as by color.
 * @param {{ row: import('../../domain/compare').ComparisonRow }} props
 */
export function DifferenceRow({ row }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMarked = isDifferent(row);
  const markedStyle = isMarked && {
    backgroundColor: colors[`${row.status}Container`],
    borderLeftColor: colors[row.status],
  };

  return (
    <View accessible role="listitem" aria-label={describeRow(row)} style={[styles.row, markedStyle]}>
      <View style={styles.line}>
        <AppText variant="overline" color={isMarked ? 'text' : 'textSecondary'} style={styles.cell}>
          {row.label}
        </AppText>
        {isMarked && (
          <AppText variant="overline" color={row.status}>
            {STATUS_LABELS[row.status]}
          </AppText>
        )}
      </View>
      <View style={styles.line}>
        {[row.leftValue, row.rightValue].map((value, index) => (
          <View key={index} style={[styles.cell, styles.value]}>
            {row.field === 'color' && <ColorSwatch colorText={value} size={15} style={styles.swatch} />}
            <AppText variant={isMarked ? 'bodyStrong' : 'body'} style={styles.cell}>
              {value ?? NO_FIGURE}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    gap: 2,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderLeftWidth: 4,
    borderLeftColor: 'transparent',
  },
  line: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
  value: { flexDirection: 'row', gap: 6 },
  swatch: { marginTop: spacing.xs },
}));

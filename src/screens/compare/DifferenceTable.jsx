import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { createThemedStyles } from '../../context/ThemeContext';
import { compareRigs, isDifferent } from '../../domain/compare';
import { formatCount } from '../../domain/text';
import { useDepthUnit } from '../../hooks/useStores';
import { DifferenceRow } from './DifferenceRow';

const FILTER_LABELS = { all: 'All', changes: 'Changes' };
/** At the default text size. Without a width, the segments grow to the whole row on a phone. */
const FILTER_WIDTH = 150;
/** A longer table starts filtered, or its differences and the results would be several screens down. */
const MAX_ROW_COUNT_FOR_ALL = 12;

/** Every attribute of two rigs side by side, with a filter for the changes. */
export function DifferenceTable({ leftRig, rightRig }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [chosenFilter, setFilter] = useState(null);
  const rows = compareRigs(leftRig, rightRig, useDepthUnit());
  const differentRows = rows.filter(isDifferent);
  const filter = chosenFilter ?? (rows.length > MAX_ROW_COUNT_FOR_ALL && differentRows.length > 0 ? 'changes' : 'all');
  const visibleRows = filter === 'all' ? rows : differentRows;

  return (
    <>
      <SectionHeader
        variant="heading"
        title={differentRows.length > 0 ? formatCount(differentRows.length, 'difference') : 'No differences'}
        trailing={
          <SegmentedControl
            label="Rows shown"
            isLabelHidden
            labels={FILTER_LABELS}
            value={filter}
            onChange={setFilter}
            style={[styles.filter, { width: FILTER_WIDTH * Math.max(fontScale, 1) }]}
          />
        }
      />
      <Card isPadded={false}>
        {visibleRows.length > 0 ? (
          <View role="list" aria-label="Comparison" style={filter === 'all' && styles.list}>
            {visibleRows.map((row) => (
              <DifferenceRow key={row.key} row={row} />
            ))}
          </View>
        ) : (
          <AppText color="textSecondary" style={styles.emptyText}>
            These two rigs are set up the same way.
          </AppText>
        )}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  filter: { maxWidth: '100%' },
  list: { paddingVertical: spacing.sm },
  emptyText: { padding: spacing.lg },
}));

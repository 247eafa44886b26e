import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { Divider } from '../../../components/Divider';
import { Notice } from '../../../components/Notice';
import { createThemedStyles } from '../../../context/ThemeContext';
import { STYLE_LABELS } from '../../../domain/labels';
import { UPGRADE_REASONS } from '../../../domain/plan';
import { RIG_SORT_LABELS } from '../../../domain/rigFilters';
import { formatCount } from '../../../domain/text';
import { usePlanGate } from '../../../hooks/usePlanGate';
import { useIsPremium } from '../../../hooks/useStores';
import { ConditionFilters } from './ConditionFilters';
import { TextFilterGroup } from './TextFilterGroup';
import { useRigSort } from './useRigSort';

/** The sheet with every filter. A choice applies at once. `RigList` documents `options` and `filterState`. */
export function RigFilterSheet({ isVisible, options, filterState, onClose }) {
  const styles = useStyles();
  const isPremium = useIsPremium();
  const { checkFeature } = usePlanGate();
  const { sort, setSort } = useRigSort();
  const { filters, matchCount, updateFilters, clearFilters } = filterState;

  function openUpgrade() {
    onClose();
    checkFeature(UPGRADE_REASONS.conditionFilter);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Find what worked"
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          <Button
            title="Clear"
            aria-label="Clear filters"
            variant="secondary"
            isDisabled={matchCount === null}
            onPress={clearFilters}
          />
          <Button
            title={matchCount === 0 ? 'No rigs match' : `Show ${formatCount(matchCount ?? options.rigCount, 'rig')}`}
            onPress={onClose}
            style={styles.mainButton}
          />
        </View>
      }
    >
      <TextFilterGroup
        label="Species"
        texts={options.species}
        value={filters.species}
        onChange={(species) => updateFilters({ species })}
      />
      <ChipGroup
        label="Style"
        labels={STYLE_LABELS}
        value={filters.style}
        canDeselect
        onChange={(style) => updateFilters({ style })}
      />
      <TextFilterGroup
        label="Tag"
        texts={options.tags}
        value={filters.tag}
        onChange={(tag) => updateFilters({ tag })}
      />
      <Divider />
      {isPremium ? (
        <ConditionFilters filters={filters} onChange={updateFilters} />
      ) : (
        <Notice
          icon="lock-closed"
          title="Filter by conditions"
          message="With Premium, see which rigs caught in stained water, at dusk, or at one depth."
          actionLabel="See Premium"
          onAction={openUpgrade}
        />
      )}
      <Divider />
      <ChipGroup label="Sort by" labels={RIG_SORT_LABELS} value={sort} onChange={setSort} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  mainButton: { flex: 1 },
}));

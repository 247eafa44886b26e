import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { IconButton } from '../../../components/IconButton';
import { PatternsCaption } from '../../../components/PatternsCaption';
import { SearchField } from '../../../components/SearchField';
import { createThemedStyles } from '../../../context/ThemeContext';
import { hasConditionFilter, listActiveFilters } from '../../../domain/rigFilters';
import { formatCount, formatInteger } from '../../../domain/text';
import { RigDraftNotice } from '../../rigEditor/RigDraftNotice';
import { RigFilterSheet } from './RigFilterSheet';
import { TagFilterRow } from './TagFilterRow';

/** The search field, the filter controls, and what they hide. `RigList` documents the props. */
export function RigListHeader({ options, filterState }) {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { filters, matchCount, updateFilters, clearFilters } = filterState;
  const activeFilters = listActiveFilters(filters);
  const hasActiveFilter = activeFilters.length > 0;

  return (
    <View style={styles.header}>
      <RigDraftNotice style={styles.notice} />
      <View style={styles.row}>
        <SearchField
          placeholder="Search rigs"
          value={filters.searchText}
          onChangeText={(searchText) => updateFilters({ searchText })}
          style={styles.flexible}
        />
        <IconButton
          icon="options-outline"
          label={hasActiveFilter ? `Filters, ${activeFilters.length} active` : 'Filters'}
          color={hasActiveFilter ? 'onPrimary' : 'primary'}
          onPress={() => setIsSheetVisible(true)}
          style={[styles.filterButton, hasActiveFilter && styles.activeFilterButton]}
        />
      </View>
      <View style={styles.filterRows}>
        <TagFilterRow tags={options.tags} selectedTag={filters.tag} onChange={(tag) => updateFilters({ tag })} />
        {hasActiveFilter && (
          <ChipRow>
            {activeFilters.map(({ name, label }) => (
              <Chip key={name} label={label} variant="outlined" onRemove={() => updateFilters({ [name]: null })} />
            ))}
          </ChipRow>
        )}
        {matchCount > 0 && (
          <View style={styles.row}>
            <AppText role="status" variant="label" color="textSecondary" style={styles.flexible}>
              {`Showing ${formatInteger(matchCount)} of ${formatCount(options.rigCount, 'rig')}`}
            </AppText>
            <Button title="Show all" variant="text" size="compact" onPress={clearFilters} style={styles.clearButton} />
          </View>
        )}
      </View>
      {hasConditionFilter(filters) && <PatternsCaption style={styles.notice} />}
      <RigFilterSheet
        isVisible={isSheetVisible}
        options={options}
        filterState={filterState}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  header: { gap: spacing.xs, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  filterRows: { minHeight: spacing.xs },
  flexible: { flex: 1 },
  filterButton: {
    width: 50,
    height: 50,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  activeFilterButton: { borderColor: colors.primary, backgroundColor: colors.primary },
  clearButton: { marginRight: -spacing.md },
  notice: { marginBottom: spacing.sm },
}));

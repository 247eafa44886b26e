import { FlatList } from 'react-native';

import { Chip } from '../../components/Chip';
import { createThemedStyles } from '../../context/ThemeContext';
import { NO_SPECIES_LABEL } from '../../domain/patterns';

/**
 * A scrolling line of species filters. It is virtualized, since a notebook can have hundreds of species.
 * @param {object} props
 * @param {object[]} props.sections
 * @param {object | null} props.selectedSection Null stands for all species.
 * @param {(section: object | null) => void} props.onSelect
 */
export function SpeciesChips({ sections, selectedSection, onSelect }) {
  const styles = useStyles();
  const renderChip = (section) => (
    <Chip
      role="radio"
      variant="outlined"
      label={section ? (section.species ?? NO_SPECIES_LABEL) : 'All'}
      isSelected={section === selectedSection}
      onPress={() => onSelect(section)}
    />
  );

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Species"
      data={sections}
      keyExtractor={({ speciesKey }) => speciesKey ?? ''}
      renderItem={({ item }) => renderChip(item)}
      ListHeaderComponent={renderChip(null)}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { marginHorizontal: -spacing.lg, marginTop: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));

import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';

import { PatternsCaption } from '../../components/PatternsCaption';
import { SectionHeader } from '../../components/SectionHeader';
import { useContentPadding } from '../../components/useContentPadding';
import { createThemedStyles } from '../../context/ThemeContext';
import { calculateMaxMean, NO_SPECIES_LABEL } from '../../domain/patterns';
import { formatCount } from '../../domain/text';
import { SpeciesChips } from './SpeciesChips';
import { StatementCard } from './StatementCard';

function createRows(section) {
  const maxMean = calculateMaxMean(section.statements);
  return [{ section }, ...section.statements.map((statement) => ({ section, statement, maxMean }))];
}

const getRowKey = ({ section, statement }) => JSON.stringify([section.speciesKey, statement?.factor, statement?.value]);

/**
 * The caption, a species filter, and the statements under their species.
 * @param {{ sections: object[], onOpen: (statement: object, species: string | null) => void }} props
 */
export function StatementList({ sections, onOpen }) {
  const styles = useStyles();
  const padding = useContentPadding();
  const [selectedKey, setSelectedKey] = useState(undefined);
  const selectedSection = sections.find(({ speciesKey }) => speciesKey === selectedKey) ?? null;
  const rows = useMemo(
    () => (selectedSection ? [selectedSection] : sections).flatMap(createRows),
    [sections, selectedSection],
  );

  function renderRow({ item: { section, statement, maxMean } }) {
    const { species, sessionCount } = section;
    return statement ? (
      <StatementCard
        statement={statement}
        species={species}
        maxMean={maxMean}
        onPress={() => onOpen(statement, species)}
        style={styles.row}
      />
    ) : (
      <SectionHeader
        variant="title"
        title={species ?? NO_SPECIES_LABEL}
        trailingText={formatCount(sessionCount, 'session')}
        style={styles.row}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={getRowKey}
      getItemType={({ statement }) => (statement ? 'statement' : 'species')}
      renderItem={renderRow}
      // Statements change their order, and FlashList would otherwise scroll after the first visible one.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <PatternsCaption />
          {sections.length > 1 && (
            <SpeciesChips
              sections={sections}
              selectedSection={selectedSection}
              onSelect={(section) => setSelectedKey(section?.speciesKey)}
            />
          )}
        </>
      }
      contentContainerStyle={padding}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ row: { marginTop: spacing.md } }));

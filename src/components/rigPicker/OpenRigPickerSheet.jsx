import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatRigName, formatSpeciesAndStyle } from '../../domain/rigs';
import { formatCount } from '../../domain/text';
import { useNotebookPages } from '../../hooks/useNotebookQuery';
import { BottomSheet } from '../BottomSheet';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { QueryState } from '../QueryState';
import { RigCover } from '../RigCover';
import { RigPickerSearchField } from './RigPickerSearchField';

const COVER_SIZE = 48;

const describeRig = (rig, totals) =>
  [formatSpeciesAndStyle(rig), formatCount(totals.sessionCount, 'session')].filter(Boolean).join(' · ');

/** The visible `RigPickerSheet`, which documents the props. Its query runs here, in the screen's navigation context. */
export function OpenRigPickerSheet({ title, selectedRigId, onSelect, onClose, allRigsLabel }) {
  const styles = useStyles();
  const { rigList } = useServices();
  const [searchText, setSearchText] = useState('');
  const pages = useNotebookPages(['rigPicker', searchText], (cursor) => rigList.listRigs({ searchText, cursor }));

  function selectRig(rig) {
    onClose();
    onSelect(rig);
  }

  function renderRig({ item: { rig, photo, totals } }) {
    return (
      <ListRow
        title={formatRigName(rig)}
        subtitle={describeRig(rig, totals)}
        leading={<RigCover rig={rig} photo={photo} width={COVER_SIZE} height={COVER_SIZE} />}
        isSelected={rig.id === selectedRigId}
        onPress={() => selectRig(rig)}
      />
    );
  }

  function renderRigs() {
    if (pages.isPending || pages.error) return <QueryState query={pages} subject="your rigs" />;
    if (pages.items.length === 0) {
      return searchText ? (
        <EmptyState icon="search-outline" title="No rigs match" message="Try another word, or clear the search." />
      ) : (
        <EmptyState icon="fish-outline" title="No rigs yet" message="Create one on the Rigs tab." />
      );
    }
    return (
      <FlashList
        data={pages.items}
        keyExtractor={({ rig }) => rig.id}
        renderItem={renderRig}
        onEndReached={pages.loadNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    );
  }

  return (
    <BottomSheet isVisible isScrollable={false} isPadded={false} title={title} onClose={onClose}>
      <RigPickerSearchField onChangeText={setSearchText} style={styles.searchField} />
      {allRigsLabel && !searchText ? (
        <ListRow
          title={allRigsLabel}
          icon="albums-outline"
          isSelected={!selectedRigId}
          onPress={() => selectRig(null)}
        />
      ) : null}
      {renderRigs()}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  searchField: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
}));

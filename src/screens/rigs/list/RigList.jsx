import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { useContentPadding } from '../../../components/useContentPadding';
import { useServices } from '../../../context/ServicesContext';
import { hasAnyFilter, hasConditionFilter } from '../../../domain/rigFilters';
import { useNotebookPages } from '../../../hooks/useNotebookQuery';
import { FreePlanHint } from './FreePlanHint';
import { RigCard } from './RigCard';
import { RigListHeader } from './RigListHeader';
import { useRigSort } from './useRigSort';

/**
 * The paged cards under their search and filter controls.
 * @param {object} props
 * @param {object} props.options the result of rigList.getFilterOptions
 * @param {object} props.filterState the result of useRigFilters
 */
export function RigList({ options, filterState }) {
  const { rigList } = useServices();
  const { filters, clearFilters } = filterState;
  const { sort } = useRigSort();
  const pages = useNotebookPages(['rigs', filters, sort], (cursor) => rigList.listRigs({ ...filters, sort, cursor }));
  const contentPadding = useContentPadding({ hasFloatingButton: true });
  const listRef = useRef(null);
  const hasConditions = hasConditionFilter(filters);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0 });
  }, [sort]);

  function renderEmptyList() {
    if (pages.isPending || pages.error || !hasAnyFilter(filters)) {
      return <QueryState query={pages} subject="your rigs" />;
    }
    return (
      <EmptyState
        icon="search-outline"
        title="No rigs match"
        message={
          hasConditions
            ? 'A rig shows here once it has a session in all of these conditions.'
            : 'Try another word, or fewer filters.'
        }
        actions={<Button title="Clear search and filters" variant="outline" onPress={clearFilters} />}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={pages.error ? [] : pages.items}
      keyExtractor={({ rig }) => rig.id}
      renderItem={({ item }) => (
        <RigCard {...item} hasCatchRate={hasConditions || sort === 'catchRate'} hasConditions={hasConditions} />
      )}
      ListHeaderComponent={<RigListHeader options={options} filterState={filterState} />}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={hasAnyFilter(filters) ? null : <FreePlanHint rigCount={options.rigCount} />}
      onEndReached={pages.loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentPadding}
    />
  );
}

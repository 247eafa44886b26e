import { FlashList } from '@shopify/flash-list';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { useContentPadding } from '../../components/useContentPadding';
import { useServices } from '../../context/ServicesContext';
import { TOMBSTONE_RETENTION_DAYS } from '../../domain/limits';
import { useNotebookPages } from '../../hooks/useNotebookQuery';
import { DeletedItemCard } from './DeletedItemCard';

const RETENTION_MESSAGE = `Deleted rigs and sessions stay here for ${TOMBSTONE_RETENTION_DAYS} days.`;

/** The content of Recently deleted, in each of its states. */
export function DeletedItemList() {
  const { recentlyDeleted } = useServices();
  const padding = useContentPadding();
  const query = useNotebookPages(['recentlyDeleted'], (cursor) => recentlyDeleted.listDeletedItems(cursor));

  if (query.isPending || query.error) return <QueryState query={query} subject="deleted items" />;
  if (query.items.length === 0) {
    return <EmptyState icon="trash-outline" title="Nothing to restore" message={RETENTION_MESSAGE} />;
  }
  return (
    <FlashList
      data={query.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DeletedItemCard item={item} />}
      ListHeaderComponent={<Notice message={`${RETENTION_MESSAGE} A rig comes back with its sessions and photos.`} />}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={query.loadNextPage}
    />
  );
}

import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { useContentPadding } from '../../components/useContentPadding';
import { createThemedStyles } from '../../context/ThemeContext';
import { RecoverableRow } from './RecoverableRow';
import { RestoreSummary } from './RestoreSummary';

/**
 * The summary of a backup, above a checkbox for each of its records that is deleted on the phone.
 * @param {object} props
 * @param {import('../../services/backup/restorePreview').RestorePreview} props.preview
 * @param {Set<string>} props.selectedIds
 * @param {(selectedIds: Set<string>) => void} props.onSelectionChange
 */
export function RestorePreviewList({ preview, selectedIds, onSelectionChange }) {
  const styles = useStyles();
  const padding = useContentPadding();
  const items = preview.recoverableItems;
  const isAllSelected = selectedIds.size === items.length;

  function toggleItem(id) {
    const ids = new Set(selectedIds);
    if (!ids.delete(id)) ids.add(id);
    onSelectionChange(ids);
  }

  const toggleAllItems = () => onSelectionChange(new Set(isAllSelected ? [] : items.map(({ id }) => id)));

  const header = (
    <View style={styles.header}>
      <RestoreSummary preview={preview} />
      {items.length > 0 && (
        <View>
          <SectionHeader
            variant="heading"
            title="Deleted on this phone"
            trailing={
              <Button
                title={isAllSelected ? 'Select none' : 'Select all'}
                variant="text"
                size="compact"
                onPress={toggleAllItems}
              />
            }
          />
          <AppText variant="caption" color="textSecondary">
            These stay deleted unless you select them.
          </AppText>
        </View>
      )}
    </View>
  );

  return (
    <FlashList
      tabIndex={0}
      data={items}
      extraData={selectedIds}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      contentContainerStyle={padding}
      renderItem={({ item }) => (
        <RecoverableRow item={item} isSelected={selectedIds.has(item.id)} onPress={() => toggleItem(item.id)} />
      )}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ header: { gap: spacing.md } }));

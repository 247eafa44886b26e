import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useContentPadding } from '../../components/useContentPadding';
import { createThemedStyles } from '../../context/ThemeContext';
import { RecoverableRow } from './RecoverableRow';
import { RestoreSummary } from './RestoreSummary';

/**
 * Shows what a restore would change, and lets the angler choose the deleted records to recover.
 * @param {object} props
 * @param {import('../../services/backup/restorePreview').RestorePreview} props.preview
 * @param {(recoveredIds: string[]) => void} props.onRestore
 * @param {() => void} props.onClose
 */
export function RestorePreview({ preview, onRestore, onClose }) {
  const styles = useStyles();
  const padding = useContentPadding();
  const [selectedIds, setSelectedIds] = useState(new Set());
  const items = preview.recoverableItems;
  const isAllSelected = selectedIds.size === items.length;

  function toggleItem(id) {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }

  const toggleAllItems = () => setSelectedIds(new Set(isAllSelected ? [] : items.map(({ id }) => id)));

  const header = (
    <View style={styles.header}>
      <RestoreSummary preview={preview} selectedItems={items.filter(({ id }) => selectedIds.has(id))} />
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
    <Screen
      title="Restore backup"
      onClose={onClose}
      footer={
        <BottomBar>
          <Button title="Restore" icon="arrow-undo-outline" onPress={() => onRestore([...selectedIds])} />
        </BottomBar>
      }
    >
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
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ header: { gap: spacing.md } }));

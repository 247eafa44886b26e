import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ComponentGlyph } from '../../components/diagram/ComponentGlyph';
import { useDialog } from '../../components/DialogProvider';
import { createThemedStyles } from '../../context/ThemeContext';
import { COMPONENT_TYPE_LABELS } from '../../domain/labels';
import { isComponentTypeLocked } from '../../domain/plan';
import { useIsPremium } from '../../hooks/useStores';
import { ComponentFields } from './ComponentFields';
import { SortableDiagram } from './SortableDiagram';
import { ToolbarButton } from './ToolbarButton';

const createTypeMenu = (isPremium) => ({
  title: 'Insert a part',
  options: Object.entries(COMPONENT_TYPE_LABELS).map(([type, label]) => ({
    label,
    value: type,
    leading: <ComponentGlyph component={{ type }} size={36} />,
    isLocked: isComponentTypeLocked(isPremium, type),
  })),
});

/**
 * Shows the rig as a diagram whose components can be moved, inserted and edited.
 * @param {{ isVisible: boolean, components: object, onClose: () => void }} props `components` is from useComponentList
 */
export function LineOrderSheet({ isVisible, components, onClose }) {
  const styles = useStyles();
  const { showMenu } = useDialog();
  const isPremium = useIsPremium();
  const [selectedId, setSelectedId] = useState(null);
  const [isEditing, setIsEditing] = useState(false);
  if (!isVisible) return null;

  const { ids } = components;
  const index = ids.indexOf(selectedId);
  const hasSelection = index >= 0;

  function moveSelection(newIndex) {
    components.moveItem(selectedId, newIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to ${newIndex + 1} of ${ids.length}`);
  }

  async function insertBelowSelection() {
    const type = await showMenu(createTypeMenu(isPremium));
    const id = type && components.addComponent(type, index + 1);
    if (!id) return;
    setSelectedId(id);
    setIsEditing(true);
  }

  const toolbar = (
    <View style={styles.toolbar}>
      <ToolbarButton icon="arrow-up" title="Move up" isDisabled={index <= 0} onPress={() => moveSelection(index - 1)} />
      <ToolbarButton
        icon="arrow-down"
        title="Move down"
        isDisabled={!hasSelection || index === ids.length - 1}
        onPress={() => moveSelection(index + 1)}
      />
      <ToolbarButton icon="add" title="Insert below" isDisabled={!hasSelection} onPress={insertBelowSelection} />
      <ToolbarButton icon="create-outline" title="Edit" isDisabled={!hasSelection} onPress={() => setIsEditing(true)} />
    </View>
  );

  return (
    <>
      <BottomSheet isVisible isScrollable={false} title="Order on the line" footer={toolbar} onClose={onClose}>
        <SortableDiagram
          components={ids.map(components.getItem)}
          selectedId={selectedId}
          onSelect={setSelectedId}
          onReorder={components.setIds}
        />
      </BottomSheet>
      {isEditing && (
        <BottomSheet
          isVisible
          title={COMPONENT_TYPE_LABELS[components.types[index]]}
          footer={<Button title="Done" onPress={() => setIsEditing(false)} />}
          onClose={() => setIsEditing(false)}
        >
          <ComponentFields focusesEmptyDescription {...components.getFieldsProps(selectedId)} />
        </BottomSheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  toolbar: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.sm },
}));

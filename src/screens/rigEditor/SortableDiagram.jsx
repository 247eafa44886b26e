import { memo } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { AppText } from '../../components/AppText';
import { DiagramRow } from '../../components/diagram/DiagramRow';
import { DiagramSurface } from '../../components/diagram/DiagramSurface';
import { Icon } from '../../components/Icon';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { DIAGRAM_COLORS } from '../../domain/diagram/palette';
import { createDiagramRows, describeComponent } from '../../domain/diagram/rows';
import { useVisibleRow } from './useVisibleRow';

const getRowId = (row) => row.component.id;

/** Every selection or move creates new row objects. Only a row whose content differs is drawn again. */
const MemoizedDiagramRow = memo(DiagramRow, (previous, next) => JSON.stringify(previous) === JSON.stringify(next));

/**
 * A scrolling rig diagram. A row is selected by a tap, and dragged by its handle.
 * @param {object} props
 * @param {object[]} props.components in line order
 * @param {string | null} props.selectedId
 * @param {(id: string) => void} props.onSelect
 * @param {(ids: string[]) => void} props.onReorder
 */
export function SortableDiagram({ components, selectedId, onSelect, onReorder }) {
  const styles = useStyles();
  const { adapters } = useServices();
  const scrollViewRef = useAnimatedRef();
  const ids = components.map(({ id }) => id);
  const { scrollViewProps, recordRowLayout } = useVisibleRow(scrollViewRef, ids, selectedId);

  function renderRow({ item: row, index }) {
    const isSelected = getRowId(row) === selectedId;
    return (
      <View style={styles.row} onLayout={(event) => recordRowLayout(getRowId(row), event)}>
        {isSelected && <View style={styles.selection} />}
        <Pressable
          role="radio"
          aria-checked={isSelected}
          aria-label={`${index + 1} of ${components.length}: ${describeComponent(row.component)}`}
          onPress={() => onSelect(getRowId(row))}
          style={({ pressed }) => [styles.selectButton, pressed && styles.pressed]}
        >
          <MemoizedDiagramRow row={row} style={styles.diagramRow} />
        </Pressable>
        <Sortable.Handle>
          <View aria-hidden testID="drag-handle" style={styles.handle}>
            <Icon name="reorder-three" size={26} style={styles.handleIcon} />
          </View>
        </Sortable.Handle>
      </View>
    );
  }

  function handleDragStart({ key }) {
    onSelect(key);
    adapters.haptics.notifySelection();
  }

  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content} {...scrollViewProps}>
      <AppText variant="caption" color="textSecondary">
        Drag a handle, or tap a part to select it.
      </AppText>
      <DiagramSurface role="radiogroup" aria-label="Parts, from the rod down" style={styles.surface}>
        <Sortable.Grid
          data={createDiagramRows(components)}
          keyExtractor={getRowId}
          renderItem={renderRow}
          customHandle
          overDrag="none"
          dragActivationDelay={0}
          activeItemScale={1}
          scrollableRef={scrollViewRef}
          onDragStart={handleDragStart}
          onDragEnd={({ data }) => onReorder(data.map(getRowId))}
        />
      </DiagramSurface>
    </Animated.ScrollView>
  );
}

const useStyles = createThemedStyles(({ opacity, radii, sizes, spacing }) => ({
  content: { gap: spacing.sm },
  surface: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  selection: {
    position: 'absolute',
    top: -2,
    right: spacing.xs,
    bottom: 0,
    left: spacing.xs,
    borderWidth: 2,
    borderColor: DIAGRAM_COLORS.accent,
    borderRadius: radii.sm,
    backgroundColor: DIAGRAM_COLORS.ink,
  },
  selectButton: { flex: 1 },
  diagramRow: { paddingRight: 0 },
  pressed: { opacity: opacity.pressed },
  handle: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  handleIcon: { color: DIAGRAM_COLORS.textSecondary },
}));

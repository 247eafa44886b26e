import { useMemo } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { createDiagramRows, describeComponent } from '../../domain/diagram/rows';
import { DiagramRow } from './DiagramRow';
import { DiagramSurface } from './DiagramSurface';

/**
 * A rig from the rod to the end of the line. Screen readers read it as a numbered list.
 * @param {{ components: object[], style?: object }} props `components` is in order on the line, and not empty.
 */
export function RigDiagram({ components, style }) {
  const styles = useStyles();
  const rows = useMemo(() => createDiagramRows(components), [components]);

  return (
    <DiagramSurface style={style}>
      <View role="list" aria-label="Order on the line" style={styles.list}>
        {rows.map((row, index) => (
          <DiagramRow
            key={row.component.id ?? index}
            row={row}
            accessible
            role="listitem"
            aria-label={`${index + 1} of ${rows.length}: ${describeComponent(row.component)}`}
          />
        ))}
      </View>
    </DiagramSurface>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { paddingVertical: spacing.sm },
}));

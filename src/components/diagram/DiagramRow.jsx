import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { createThemedStyles } from '../../context/ThemeContext';
import { createRowDrawing } from '../../domain/diagram/rowDrawing';
import { ComponentDetails } from './ComponentDetails';
import { Shapes } from './Shapes';

/** Taller than any row. The SVG viewport clips the line, so the row needs no measurement. */
const LINE_END_Y = 4000;
const LARGE_SCALE = 1.15;

/**
 * One component on the line. Stack rows without a gap on a `DiagramSurface`. Other props go to `View`.
 * @param {object} props
 * @param {import('../../domain/diagram/rows').DiagramRow} props.row An item of `createDiagramRows`.
 * @param {boolean} [props.isLarge] Type that is readable at arm's length.
 * @param {string} [props.markerText] A highlighted note under the fields.
 * @param {import('react').ReactNode} [props.trailing] Content at the end, in `DIAGRAM_COLORS`.
 */
export function DiagramRow({ row, isLarge = false, markerText, trailing, style, ...viewProps }) {
  const styles = useStyles();
  const { width, minHeight, glyphY, shapes } = useMemo(() => createRowDrawing(row, LINE_END_Y), [row]);
  const scale = isLarge ? LARGE_SCALE : 1;

  return (
    <View style={[styles.row, { minHeight: minHeight * scale }, style]} {...viewProps}>
      <View aria-hidden style={{ width: width * scale }}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <G transform={`scale(${scale})`}>
              <Shapes shapes={shapes} />
            </G>
          </Svg>
        </View>
      </View>
      <View style={[styles.details, isLarge && styles.largeDetails, { marginTop: glyphY * scale }]}>
        <ComponentDetails component={row.component} isLarge={isLarge} markerText={markerText} />
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  details: { flex: 1, justifyContent: 'center', gap: 1, paddingTop: 2, paddingBottom: 6 },
  largeDetails: { gap: 2, paddingTop: spacing.xs, paddingBottom: spacing.md },
  trailing: { justifyContent: 'center', paddingLeft: spacing.xs },
}));

import { useMemo } from 'react';

import { createThumbnailDrawing } from '../../domain/diagram/thumbnail';
import { DiagramTile } from './DiagramTile';

const MIN_GLYPH_HEIGHT = 32;
const MAX_GLYPH_COUNT = 3;

/**
 * A decorative picture of a rig's last few components. Its height determines how many it shows.
 * @param {{ components: object[], width?: number, height?: number, style?: object }} props
 */
export function RigThumbnail({ components, width = 96, height = 112, style }) {
  const glyphCount = Math.min(Math.max(Math.floor(height / MIN_GLYPH_HEIGHT), 1), MAX_GLYPH_COUNT);
  const drawing = useMemo(() => createThumbnailDrawing(components, glyphCount), [components, glyphCount]);
  return <DiagramTile {...drawing} width={width} height={height} style={style} />;
}

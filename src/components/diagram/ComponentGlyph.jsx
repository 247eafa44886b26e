import { createGlyph } from '../../domain/diagram/glyphs';
import { DiagramTile } from './DiagramTile';

/**
 * A decorative square tile with one component's glyph.
 * @param {{ component: { type: string, description?: string, color?: string }, size?: number, style?: object }} props
 */
export function ComponentGlyph({ component, size = 44, style }) {
  const { shapes } = createGlyph(component);
  return <DiagramTile shapes={shapes} viewBox="-28 -4 56 56" width={size} height={size} style={style} />;
}

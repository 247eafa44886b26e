import { createGlyph, GLYPH_SIZE } from './glyphs';
import { DIAGRAM_COLORS } from './palette';
import { createStroke, translateShapes } from './shapes';

const TERMINAL_TYPES = ['float', 'weight', 'other', 'swivel', 'hook', 'lure', 'bait'];
const EMPTY_RIG_COMPONENTS = [{ type: 'float' }, { type: 'hook' }];
const GLYPH_SPACING = 46;
const MARGIN = 6;

function selectComponents(components, maxGlyphCount) {
  if (components.length === 0) return EMPTY_RIG_COMPONENTS.slice(-maxGlyphCount);
  const terminalComponents = components.filter(({ type }) => TERMINAL_TYPES.includes(type));
  return (terminalComponents.length > 0 ? terminalComponents : components).slice(-maxGlyphCount);
}

/**
 * Returns a drawing of a rig's last terminal components on a line at x = 0. A rig without components shows a float
 * and a hook.
 * @param {object[]} components In order on the line.
 * @param {number} maxGlyphCount At least 1.
 * @returns {{ viewBox: string, shapes: import('./shapes').Shape[] }}
 */
export function createThumbnailDrawing(components, maxGlyphCount) {
  const glyphs = selectComponents(components, maxGlyphCount).map(createGlyph);
  const lastGlyphY = (glyphs.length - 1) * GLYPH_SPACING;
  const lineEndY = lastGlyphY + glyphs[glyphs.length - 1].anchorY;
  // A single glyph in a tall thumbnail keeps the scale of two.
  const marginY = glyphs.length === 1 && maxGlyphCount > 2 ? MARGIN + GLYPH_SPACING / 2 : MARGIN;

  return {
    viewBox: `${-GLYPH_SIZE / 2} ${-marginY} ${GLYPH_SIZE} ${lastGlyphY + GLYPH_SIZE + 2 * marginY}`,
    shapes: [
      createStroke(`M0 ${-2 * GLYPH_SIZE} V${lineEndY}`, DIAGRAM_COLORS.label, 1.2, { strokeOpacity: 0.7 }),
      ...glyphs.map(({ shapes }, index) => translateShapes(0, index * GLYPH_SPACING, shapes)),
    ],
  };
}

import { parseColors } from '../colors';
import { normalizeText } from '../text';
import { GLYPH_DEFINITIONS } from './glyphDefinitions';

/** The width and height of a glyph, in diagram units. */
export const GLYPH_SIZE = 48;

const DEFAULT_GLYPH_NAMES = {
  rod: 'rod',
  reel: 'reel',
  mainLine: 'mainLine',
  float: 'float',
  weight: 'pearWeight',
  other: 'otherPart',
  swivel: 'swivel',
  leader: 'leader',
  knot: 'knot',
  hook: 'hook',
  lure: 'fishLure',
  bait: 'worm',
};

/** For each component type, the glyph variants and their patterns. The first match in the description applies. */
const VARIANT_PATTERNS = {
  float: { pencilFloat: /pencil|waggler|stick|quill/ },
  weight: {
    bulletWeight: /bullet|cone|worm weight/,
    eggWeight: /\begg|barrel|olivette|in-?line/,
    pyramidWeight: /pyramid/,
    cylinderWeight: /cylinder|pencil|drop.?shot/,
    splitShot: /shot\b/,
    feeder: /feeder/,
  },
  other: { clip: /clip|snap|slide\b|slider|link/, bead: /bead/, stop: /stop|peg/, ring: /\bring/ },
  knot: { loopKnot: /loop|rapala/ },
  hook: { trebleHook: /treble/, jigHead: /\bjig/, circleHook: /circle/, offsetHook: /offset|wide.gap|\bewg/ },
  lure: {
    nymph: /nymph|perdigon|midge|pupa|larva|scud|bead.?head|\bbead\b/,
    dryFly: /fly\b|flies|streamer|bugger|caddis|emerger|adams|hopper|\bdun\b/,
    spinner: /spinner|buzzbait|blade/,
    spoon: /spoon/,
    wormLure: /worm|stick ?bait|senko|grub|lizard|craw|creature|tube/,
    fishLure: /shad|minnow|swimbait|paddle/,
    skirtedJig: /\bjig|bucktail|skirt/,
  },
  bait: {
    cutBait: /chunk|\bcut\b|strip|fillet/,
    baitfish: /minnow|fish|smelt|shiner|shad|herring|sardine|mackerel|mullet|roach|anchov|bunker|sprat|deadbait/,
    roundBait: /corn|boilie|pellet|\begg|\broe\b|dough|paste|bread|pop.?up/,
  },
};

/** Returns the key of `GLYPH_DEFINITIONS` that fits a component's type and description. */
export function getGlyphName({ type, description }) {
  const text = normalizeText(description);
  const variant = Object.entries(VARIANT_PATTERNS[type] ?? {}).find(([, pattern]) => pattern.test(text));
  return variant ? variant[0] : DEFAULT_GLYPH_NAMES[type];
}

/**
 * Returns a component's glyph in its colors. The line is at x = 0 and attaches at `anchorY`.
 * @returns {{ anchorY: number, shapes: import('./shapes').Shape[] }}
 */
export function createGlyph(component) {
  const { anchorY, createShapes } = GLYPH_DEFINITIONS[getGlyphName(component)];
  return { anchorY, shapes: createShapes(...parseColors(component.color)) };
}

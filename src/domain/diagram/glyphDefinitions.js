import { DIAGRAM_COLORS } from './palette';
import {
  createCircle,
  createEllipse,
  createFill,
  createOutlinedStrokes,
  createPath,
  createRect,
  createStroke,
  getStrokeColor,
} from './shapes';

const { accent, baitfish, brass, chartreuse, cork, ink, lead, orange, steel, water, white, worm } = DIAGRAM_COLORS;

function createRing(cy, r, color = steel) {
  return createCircle(0, cy, r, { fill: water, stroke: getStrokeColor(color), strokeWidth: 1.8 });
}

function createWire(d, color = steel, strokeWidth = 2.4) {
  return createStroke(d, getStrokeColor(color), strokeWidth);
}

function createHighlight(d) {
  return createStroke(d, white, 1.5, { strokeOpacity: 0.7 });
}

function createMarkings(d) {
  return createStroke(d, ink, 1.4, { strokeOpacity: 0.45 });
}

function createEye(cx, cy) {
  return [createCircle(cx, cy, 2.3, { fill: white }), createCircle(cx, cy, 1.1, { fill: ink })];
}

function createFish(color, bellyColor) {
  return [
    createPath('M0 2 C10 8 10 24 2 36 L9 46 L0 42 L-9 46 L-2 36 C-10 24 -10 8 0 2Z', createFill(color)),
    ...(bellyColor ? [createPath('M0 2 C-10 8 -10 24 -2 36 C0 26 -2 14 0 2Z', { fill: bellyColor })] : []),
    createMarkings('M-5 19 h10 M-4 24 h8 M-3 29 h6'),
    ...createEye(2, 11),
  ];
}

function createWorm(color, fleckColor) {
  const body = 'M0 4 C-12 11 12 17 0 25 S-10 36 2 43';
  const flecks = fleckColor ? [createStroke(body, fleckColor, 2.2, { strokeDasharray: '0.1 5' })] : [];
  return [...createOutlinedStrokes(body, color, 6), ...flecks];
}

const SMALL_TREBLE = 'M0 34 V42 a3.5 3.5 0 0 1 -7 0 v-3 M0 42 a3.5 3.5 0 0 0 7 0 v-3';

/**
 * Each glyph is 48 units high and lies within x = -26 to 26, with the line at x = 0. `anchorY` is where the line
 * attaches. `createShapes` takes up to two colors, and has its own defaults.
 * @type {Record<string, { anchorY: number, createShapes: (...colors: string[]) => import('./shapes').Shape[] }>}
 */
export const GLYPH_DEFINITIONS = {
  rod: {
    anchorY: 8,
    createShapes: (color = steel) => [
      createWire('M-23 43 Q-16 14 0 8', color, 2.6),
      createStroke('M-23 43 l2.8 -9.5', cork, 5.5),
      createRing(8, 2.5),
    ],
  },
  reel: {
    anchorY: 24,
    createShapes: (color = accent) => [
      createCircle(0, 24, 12, { fill: water, stroke: steel, strokeWidth: 2 }),
      createCircle(0, 24, 5, createFill(color)),
      createStroke('M0 24 L17 31', steel, 2),
      createStroke('M18 30 v4', steel, 6),
    ],
  },
  mainLine: { anchorY: 0, createShapes: (color = accent) => [createWire('M0 5 V43', color, 4.5)] },
  leader: {
    anchorY: 0,
    createShapes: (color = steel, secondColor = color) => [
      createWire('M0 5 v5 M0 27 v5', color, 3.5),
      createWire('M0 16 v5 M0 38 v5', secondColor, 3.5),
    ],
  },

  float: {
    anchorY: 4,
    createShapes: (color = orange, secondColor = white) => [
      createWire('M0 3 V10', color, 3.5),
      createPath('M0 8 C12 9 12 22 9 26 H-9 C-12 22 -12 9 0 8Z', createFill(color)),
      createPath('M-9 26 H9 C7 35 3 42 0 46 C-3 42 -7 35 -9 26Z', createFill(secondColor)),
    ],
  },
  pencilFloat: {
    anchorY: 4,
    createShapes: (color = orange, secondColor = white) => [
      createPath('M-3.5 16 V6 a3.5 3.5 0 0 1 7 0 V16Z', createFill(color)),
      createPath('M-3.5 16 H3.5 C6 28 5 36 0 46 C-5 36 -6 28 -3.5 16Z', createFill(secondColor)),
    ],
  },

  pearWeight: {
    anchorY: 12,
    createShapes: (color = lead) => [
      createPath('M0 9 C4 15 10 25 10 31 A10 9 0 0 1 -10 31 C-10 25 -4 15 0 9Z', createFill(color)),
      createHighlight('M-5 29 q0 5 4 6'),
    ],
  },
  bulletWeight: {
    anchorY: 12,
    createShapes: (color = lead) => [
      createPath('M0 9 C6 15 8.5 26 8.5 38 H-8.5 C-8.5 26 -6 15 0 9Z', createFill(color)),
      createHighlight('M-3 22 q-1.5 5 -1.5 11'),
    ],
  },
  eggWeight: {
    anchorY: 12,
    createShapes: (color = lead) => [
      createEllipse(24, 9.5, 14, createFill(color)),
      createHighlight('M-5 25 q0 -6 3 -9'),
    ],
  },
  pyramidWeight: {
    anchorY: 9,
    createShapes: (color = lead) => [
      createRing(10, 3),
      createPath('M-12 14 H12 L0 42Z', createFill(color)),
      createPath('M3 14 H12 L0 42Z', { fill: ink, fillOpacity: 0.25 }),
    ],
  },
  cylinderWeight: {
    anchorY: 7,
    createShapes: (color = lead) => [
      createRing(8, 2.6),
      createRect(11, 10, 32, 4, createFill(color)),
      createHighlight('M-1.5 17 v14'),
    ],
  },
  splitShot: {
    anchorY: 16,
    createShapes: (color = lead) => [
      createCircle(0, 16, 5.5, createFill(color)),
      createCircle(0, 32, 5.5, createFill(color)),
      createMarkings('M0 16 h5 M0 32 h5'),
    ],
  },
  feeder: {
    anchorY: 9,
    createShapes: (color = lead) => [
      createRing(8, 2.6),
      createRect(11, 18, 29, 3, createFill(color)),
      createMarkings('M-3 12 v27 M3 12 v27 M-8 18 h16 M-8 25.5 h16 M-8 33 h16'),
    ],
  },

  swivel: {
    anchorY: 12,
    createShapes: (color = brass) => [
      createRing(12, 4),
      createRing(36, 4),
      createRect(17, 9, 14, 4.5, createFill(color)),
    ],
  },
  knot: {
    anchorY: 24,
    createShapes: (color = accent) => [
      createWire('M-5 18 l10 -3 M-5 23 l10 -3 M-5 28 l10 -3 M-5 33 l10 -3', color, 2.6),
    ],
  },
  loopKnot: {
    anchorY: 24,
    createShapes: (color = accent) => [
      createPath('M0 20 C-11 34 -6 40 0 40 S11 34 0 20Z', {
        fill: water,
        stroke: getStrokeColor(color),
        strokeWidth: 2,
      }),
      createWire('M-4 13 l8 -2.5 M-4 18 l8 -2.5', color, 2.6),
    ],
  },

  bead: {
    anchorY: 24,
    createShapes: (color = orange) => [
      createCircle(0, 24, 7, createFill(color)),
      createHighlight('M-4 23 q0.5 -2.5 3 -3'),
    ],
  },
  stop: { anchorY: 24, createShapes: (color = orange) => [createEllipse(24, 4.5, 7.5, createFill(color))] },
  ring: { anchorY: 24, createShapes: (color = steel) => [createRing(24, 6, color)] },
  clip: {
    anchorY: 24,
    createShapes: (color = steel) => [
      createWire('M4 17 h5 C19 24 19 37 12 37 S6 28 11 24', steel, 1.8),
      createRect(10, 8, 24, 3, createFill(color)),
    ],
  },
  otherPart: {
    anchorY: 24,
    createShapes: (color = lead) => [createPath('M0 13 L9 18.5 V29.5 L0 35 L-9 29.5 V18.5Z', createFill(color))],
  },

  hook: {
    anchorY: 6,
    createShapes: (color) => [createRing(7, 3, color), createWire('M0 10 V33 A8.5 8.5 0 0 1 -17 33 V24 l4.5 6', color)],
  },
  offsetHook: {
    anchorY: 5,
    createShapes: (color) => [
      createRing(5, 2.8, color),
      createWire('M0 8 v4 h-5 C6 22 6 43 -8 43 C-16 43 -17 35 -15 24 l3.5 6', color),
    ],
  },
  circleHook: {
    anchorY: 6,
    createShapes: (color) => [createRing(7, 3, color), createWire('M0 10 V31 A10 10 0 1 1 -17 24 l7 1.5', color)],
  },
  trebleHook: {
    anchorY: 6,
    createShapes: (color) => [
      createRing(7, 3, color),
      createWire(
        'M0 10 V35 a6.5 6.5 0 0 1 -13 0 v-8 l3.5 5 M0 35 a6.5 6.5 0 0 0 13 0 v-8 l-3.5 5 M0 35 v8',
        color,
        2.2,
      ),
    ],
  },
  jigHead: {
    anchorY: 4,
    createShapes: (color = lead) => [
      createRing(5, 2.5),
      createWire('M0 18 V35 A8 8 0 0 1 -16 35 V27 l4 5'),
      createCircle(0, 15, 7.5, createFill(color)),
      ...createEye(2, 14),
    ],
  },

  fishLure: { anchorY: 5, createShapes: (color = chartreuse, secondColor) => createFish(color, secondColor) },
  wormLure: { anchorY: 5, createShapes: (color = chartreuse, secondColor) => createWorm(color, secondColor) },
  skirtedJig: {
    anchorY: 4,
    createShapes: (color = chartreuse, secondColor = color) => [
      createRing(5, 2.5),
      createWire('M0 18 V38 a6 6 0 0 1 -12 0 v-4', steel, 1.8),
      createWire('M-2 18 Q-10 24 -12 31 M2 18 Q10 26 11 37 M0 18 Q3 30 2 41', color, 2),
      createWire('M-1 18 Q-5 28 -5 38 M1 18 Q6 28 6.5 40', secondColor, 2),
      createCircle(0, 14, 6, createFill(color)),
      ...createEye(1.5, 13),
    ],
  },
  spoon: {
    anchorY: 4,
    createShapes: (color = baitfish, secondColor = white) => [
      createRing(4, 2.2),
      createWire(SMALL_TREBLE, steel, 1.6),
      createPath('M0 6 C5 10 9 20 8 27 A8 8 0 0 1 -8 27 C-9 20 -5 10 0 6Z', createFill(color)),
      createStroke('M1 12 C-4 19 4 24 -1 31', secondColor, 2.6),
    ],
  },
  spinner: {
    anchorY: 4,
    createShapes: (color = brass, secondColor = orange) => [
      createWire(`M0 5 V34 ${SMALL_TREBLE}`, steel, 1.6),
      createRing(4, 2.2),
      createPath('M1 9 C12 10 19 22 15 27 C9 30 2 20 1 9Z', createFill(color)),
      createCircle(0, 21, 2.8, { fill: brass }),
      createEllipse(29, 3.5, 5, createFill(secondColor)),
    ],
  },
  dryFly: {
    anchorY: 6,
    createShapes: (color = cork, secondColor = white) => [
      createRing(6, 2.2),
      createWire('M0 30 V36 a6.5 6.5 0 0 1 -13 0 v-5 l3 3.5', steel, 1.6),
      createPath('M1 16 C10 12 20 18 21 27 C12 28 5 23 1 16Z', createFill(secondColor)),
      createWire('M1 33 l5 11 M1 33 l9 9', color, 1.2),
      createEllipse(23, 3.8, 12, createFill(color)),
      createWire('M-11 9 L9 15 M-12 13 H10 M-11 17 L9 10', color, 1.2),
    ],
  },
  nymph: {
    anchorY: 6,
    createShapes: (color = cork, secondColor = color) => [
      createRing(6, 2.2),
      createWire('M0 30 V36 a6.5 6.5 0 0 1 -13 0 v-5 l3 3.5', steel, 1.6),
      createWire('M1 34 l3 10 M1 34 l7 8 M3 19 l7 5 M-3 19 l-7 5', secondColor, 1.5),
      createPath('M-4.5 16 H4.5 C5 24 3 31 0 36 C-3 31 -5 24 -4.5 16Z', createFill(color)),
      createMarkings('M-3 22 l6 -1 M-2.5 26 l5 -1 M-1.5 30 l3 -1'),
      createCircle(0, 13, 4.6, { fill: brass }),
    ],
  },

  baitfish: { anchorY: 5, createShapes: (color = baitfish, secondColor) => createFish(color, secondColor) },
  worm: { anchorY: 5, createShapes: (color = worm, secondColor) => createWorm(color, secondColor) },
  cutBait: {
    anchorY: 14,
    createShapes: (color = baitfish) => [
      createPath('M-11 15 L-9 35 Q0 41 9 35 L11 15Z', createFill(color)),
      createEllipse(15, 11, 5, { fill: worm }),
      createCircle(0, 15, 1.6, { fill: white }),
      createMarkings('M-6 26 q3 3 6 0 q3 3 6 0 M-3 31 q3 3 6 0'),
    ],
  },
  roundBait: {
    anchorY: 16,
    createShapes: (color = brass, secondColor = color) => [
      createCircle(0, 16, 7, createFill(color)),
      createCircle(0, 31, 8, createFill(secondColor)),
      createHighlight('M-4 15 q0.5 -2.5 3 -3 M-5 30 q0.5 -3 3.5 -3.5'),
    ],
  },
};

// All lengths are in points.

/** A page is scaled to the paper's width. This is A4's width, and a height that still fits Letter after scaling. */
export const PAGE = { width: 595, height: 760, margin: 30 };

/** The space between the sections of a page. */
export const GAP = 14;
const CORNER_RADIUS = 8;

/** Paper is white, whatever the app's theme. */
export const PAGE_COLORS = { text: '#1F2937', textSecondary: '#5B6778', primary: '#0077B6', panel: '#EDF4F9' };

/** @type {Record<string, import('./textLayout').TextStyle>} */
export const TEXT_STYLES = {
  heading: { fontSize: 8, fontWeight: 700, fill: PAGE_COLORS.primary },
  body: { fontSize: 9.5, fill: PAGE_COLORS.text },
  caption: { fontSize: 8, fill: PAGE_COLORS.textSecondary },
};

/** Returns a rounded rectangle that fills a box of `{ x, y, width, height }`. */
export const drawPanel = (box, fill = PAGE_COLORS.panel) => ({
  element: 'rect',
  attributes: { ...box, rx: CORNER_RADIUS, fill },
});

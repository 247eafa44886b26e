import { MAX_PHOTO_COUNT } from '../../../domain/limits';
import { formatCount } from '../../../domain/text';
import { drawPanel, TEXT_STYLES } from './pageStyle';
import { drawLines, sumHeights, wrapText } from './textLayout';

const CELL_GAP = 5;
const PHOTO_ASPECT_RATIO = 4 / 3;
const MAX_CELL_WIDTH = 265;
const PIXELS_PER_POINT = 3;

/** Narrower photos are printed without their captions. */
const MIN_CAPTIONED_WIDTH = 90;

/** Returns the rows of photos for columnCount columns. Each row is as high as its photos and its longest caption. */
function layOutGrid(photos, boxWidth, columnCount) {
  const cellWidth = Math.min((boxWidth + CELL_GAP) / columnCount - CELL_GAP, MAX_CELL_WIDTH);
  const photoHeight = cellWidth / PHOTO_ASPECT_RATIO;
  const cells = photos.map(({ contentHash, caption }) => ({
    contentHash,
    captionLines: cellWidth >= MIN_CAPTIONED_WIDTH ? wrapText(caption, TEXT_STYLES.caption, cellWidth) : [],
  }));
  const rows = Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) => {
    const rowCells = cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    const captionHeight = Math.max(...rowCells.map(({ captionLines }) => sumHeights(captionLines)));
    return { cells: rowCells, height: photoHeight + captionHeight + CELL_GAP };
  });
  return { rows, cellWidth, photoHeight };
}

function drawPhoto(href, box) {
  if (href) return [drawPanel(box), { element: 'image', attributes: { ...box, href } }];
  const lines = wrapText('No image', TEXT_STYLES.caption, box.width);
  const topY = box.y + (box.height - sumHeights(lines)) / 2;
  return [drawPanel(box), ...drawLines(lines, box.x + box.width / 2, topY, 'middle')];
}

/**
 * Returns the shapes of a rig's photos, uncropped and as large as box allows.
 * @param {(contentHash: string, maxEdgePixels: number) => Promise<string | null>} loadPhotoUrl
 */
export async function drawPhotos(photos, box, loadPhotoUrl) {
  if (photos.length === 0) return [];
  // Sync and restore can merge more photos into a rig than the editor allows.
  const hiddenCount = photos.length - MAX_PHOTO_COUNT;
  const noteText = hiddenCount > 0 ? `${formatCount(hiddenCount, 'more photo')} in the app` : null;
  const noteLines = wrapText(noteText, TEXT_STYLES.caption, box.width);

  let grid;
  let columnCount = 0;
  do {
    grid = layOutGrid(photos.slice(0, MAX_PHOTO_COUNT), box.width, ++columnCount);
  } while (sumHeights([...grid.rows, ...noteLines]) > box.height);

  const { rows, cellWidth, photoHeight } = grid;
  const shapes = [];
  let y = box.y;
  for (const row of rows) {
    for (const [columnIndex, { contentHash, captionLines }] of row.cells.entries()) {
      const x = box.x + columnIndex * (cellWidth + CELL_GAP);
      const href = await loadPhotoUrl(contentHash, Math.round(cellWidth * PIXELS_PER_POINT));
      shapes.push(...drawPhoto(href, { x, y, width: cellWidth, height: photoHeight }));
      shapes.push(...drawLines(captionLines, x, y + photoHeight + 1));
    }
    y += row.height;
  }
  return [...shapes, ...drawLines(noteLines, box.x, y)];
}

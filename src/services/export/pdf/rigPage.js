import { DENSITIES, drawDiagram, layOutDiagram } from './diagramSection';
import { drawHeader } from './headerSection';
import { layOutNotes } from './notesSection';
import { GAP, PAGE, TEXT_STYLES } from './pageStyle';
import { drawPhotos } from './photoSection';
import { drawLines, sumHeights, wrapText } from './textLayout';

const CONTENT_BOX = { x: PAGE.margin, y: PAGE.margin, width: PAGE.width - 2 * PAGE.margin };
const FOOTER_Y = PAGE.height - PAGE.margin;
const ONE_COLUMN_WIDTH = 285;

/** The height that a two-column diagram leaves for photos and notes, and that notes leave for photos. */
const MIN_SECTION_HEIGHT = 130;

const removeTop = (box, height) => ({ ...box, y: box.y + height, height: box.height - height });
const removeLeft = (box, width) => ({ ...box, x: box.x + width, width: box.width - width });

/** Returns the largest layout that shows every component, or else the last one. */
function chooseDiagramLayout(components, box, twoColumnHeight) {
  const oneColumnBox = { ...box, width: ONE_COLUMN_WIDTH };
  const twoColumnBox = { ...box, height: twoColumnHeight };
  const candidates = [
    [oneColumnBox, 1, DENSITIES.large],
    [oneColumnBox, 1, DENSITIES.regular],
    [oneColumnBox, 1, DENSITIES.medium],
    [twoColumnBox, 2, DENSITIES.medium],
    [twoColumnBox, 2, DENSITIES.small],
    [twoColumnBox, 2, DENSITIES.smallest],
  ];
  let layout;
  for (const candidate of candidates) {
    layout = layOutDiagram(components, ...candidate);
    if (layout.hiddenCount === 0) break;
  }
  return layout;
}

async function drawNotesAbovePhotos({ rig, photos }, box, { depthUnit, loadPhotoUrl }) {
  const notesHeight = box.height - (photos.length > 0 ? MIN_SECTION_HEIGHT + GAP : 0);
  const lines = layOutNotes(rig, depthUnit, { ...box, height: notesHeight });
  const photoBox = removeTop(box, lines.length > 0 ? sumHeights(lines) + GAP : 0);
  return [...drawLines(lines, box.x, box.y), ...(await drawPhotos(photos, photoBox, loadPhotoUrl))];
}

async function drawNotesBesidePhotos({ rig, photos }, box, { depthUnit, loadPhotoUrl }) {
  const notesWidth = photos.length > 0 ? (box.width - GAP) / 2 : box.width;
  const lines = layOutNotes(rig, depthUnit, { ...box, width: notesWidth });
  const photoBox = removeLeft(box, lines.length > 0 ? notesWidth + GAP : 0);
  return [...drawLines(lines, box.x, box.y), ...(await drawPhotos(photos, photoBox, loadPhotoUrl))];
}

async function drawBody(rigDetails, box, context) {
  const { rig, photos } = rigDetails;
  if (rig.components.length === 0) return drawNotesAbovePhotos(rigDetails, box, context);

  const notesLines = layOutNotes(rig, context.depthUnit, { ...box, height: MIN_SECTION_HEIGHT });
  const reservedHeight = photos.length > 0 ? MIN_SECTION_HEIGHT : sumHeights(notesLines) + 1;
  const layout = chooseDiagramLayout(rig.components, box, box.height - reservedHeight - GAP);
  const otherShapes =
    layout.columns.length === 1
      ? await drawNotesAbovePhotos(rigDetails, removeLeft(box, ONE_COLUMN_WIDTH + GAP), context)
      : await drawNotesBesidePhotos(rigDetails, removeTop(box, layout.height + GAP), context);
  return [...drawDiagram(layout, box), ...otherShapes];
}

function drawFooter(dateText) {
  const { x, width } = CONTENT_BOX;
  return [
    ...drawLines(wrapText('Retie', TEXT_STYLES.heading, width), x, FOOTER_Y),
    ...drawLines(wrapText(`Results as of ${dateText}`, TEXT_STYLES.caption, width), x + width, FOOTER_Y, 'end'),
  ];
}

/**
 * Returns the shapes of one rig's page.
 * @param {{ rig: object, photos: object[], totals: object }} rigDetails a result of rigs.getRig
 * @param {{ depthUnit: string, dateText: string, loadPhotoUrl: Function }} context see drawPhotos for loadPhotoUrl
 */
export async function drawRigPage(rigDetails, context) {
  const header = drawHeader(rigDetails.rig, rigDetails.totals, CONTENT_BOX);
  const bodyBox = removeTop({ ...CONTENT_BOX, height: FOOTER_Y - GAP / 2 - CONTENT_BOX.y }, header.height + GAP);
  return [...header.shapes, ...(await drawBody(rigDetails, bodyBox, context)), ...drawFooter(context.dateText)];
}

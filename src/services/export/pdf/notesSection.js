import { summarizeConditions } from '../../../domain/conditions';
import { formatCount } from '../../../domain/text';
import { TEXT_STYLES } from './pageStyle';
import { sumHeights, takeFitting, wrapText } from './textLayout';

const SPACER_LINE = { spans: [], height: 7 };
const SMALL_BODY_STYLE = { ...TEXT_STYLES.body, fontSize: 8 };
const OVERFLOW_NOTE_HEIGHT = 11;

function wrapSections(sections, bodyStyle, width) {
  return sections
    .flatMap(([heading, text]) => [
      SPACER_LINE,
      ...wrapText(heading, TEXT_STYLES.heading, width),
      ...wrapText(text, bodyStyle, width),
    ])
    .slice(1);
}

/** Returns the lines of a rig's conditions, notes and tags that fit `{ width, height }`. There may be none. */
export function layOutNotes(rig, depthUnit, { width, height }) {
  const sections = [
    ['PARTS', rig.components.length === 0 ? 'None recorded.' : null],
    ['CONDITIONS', summarizeConditions(rig.conditions, depthUnit)],
    ['NOTES', rig.notes],
    ['TAGS', rig.tags.join(' · ')],
  ].filter(([, text]) => text);

  const regularLines = wrapSections(sections, TEXT_STYLES.body, width);
  if (sumHeights(regularLines) <= height) return regularLines;
  const smallLines = wrapSections(sections, SMALL_BODY_STYLE, width);
  if (sumHeights(smallLines) <= height) return smallLines;

  const shownLines = takeFitting(smallLines, height - OVERFLOW_NOTE_HEIGHT);
  const hiddenCount = smallLines.slice(shownLines.length).filter((line) => line !== SPACER_LINE).length;
  return [
    ...shownLines,
    ...wrapText(`${formatCount(hiddenCount, 'more line')} in the app`, TEXT_STYLES.heading, width),
  ];
}

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';

/** The filter sheet offers the others. */
const MAX_CHIP_COUNT = 20;

/**
 * The most used tags as a single choice.
 * @param {{ tags: string[], selectedTag: string | null, onChange: (tag: string | null) => void }} props
 */
export function TagFilterRow({ tags, selectedTag, onChange }) {
  if (tags.length === 0) return null;
  const commonTags = tags.slice(0, MAX_CHIP_COUNT);
  const shownTags =
    selectedTag === null || commonTags.includes(selectedTag) ? commonTags : [selectedTag, ...commonTags];

  return (
    <ChipRow isScrollable role="radiogroup" aria-label="Filter by tag">
      {[null, ...shownTags].map((tag) => (
        <Chip
          key={tag ?? ''}
          role="radio"
          label={tag ?? 'All'}
          variant="outlined"
          isSelected={tag === selectedTag}
          onPress={() => onChange(tag === selectedTag ? null : tag)}
        />
      ))}
    </ChipRow>
  );
}

import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FieldLabel } from '../../../components/FieldLabel';
import { formatInteger } from '../../../domain/text';

const COLLAPSED_CHIP_COUNT = 6;

/**
 * A single choice among the angler's own texts. It shows the first few and the selected one until it is expanded.
 * @param {{ label: string, texts: string[], value: string | null, onChange: (text: string | null) => void }} props
 */
export function TextFilterGroup({ label, texts, value, onChange }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (texts.length === 0) return null;
  const shownTexts = texts.filter((text, index) => isExpanded || index < COLLAPSED_CHIP_COUNT || text === value);
  const hiddenCount = texts.length - shownTexts.length;

  return (
    <View>
      <FieldLabel>{label}</FieldLabel>
      <ChipRow role="radiogroup" aria-label={label}>
        {shownTexts.map((text) => (
          <Chip
            key={text}
            role="radio"
            label={text}
            isSelected={text === value}
            onPress={() => onChange(text === value ? null : text)}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip
            label={`${formatInteger(hiddenCount)} more`}
            variant="outlined"
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipRow>
    </View>
  );
}

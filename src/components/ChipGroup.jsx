import { View } from 'react-native';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { FieldLabel } from './FieldLabel';

/**
 * A single choice among chips.
 * @param {object} props
 * @param {string} props.label The visible label and accessible name.
 * @param {Record<string, string>} props.labels Maps each value to its text.
 * @param {string | null} props.value
 * @param {(value: string | null) => void} props.onChange
 * @param {boolean} [props.canDeselect] Pressing the selected chip calls `onChange(null)`.
 * @param {boolean} [props.isScrollable]
 * @param {boolean} [props.isLabelHidden]
 * @param {'filled' | 'outlined'} [props.variant]
 */
export function ChipGroup({
  label,
  labels,
  value,
  onChange,
  canDeselect,
  isScrollable,
  isLabelHidden,
  variant,
  style,
}) {
  return (
    <View style={style}>
      {label && !isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <ChipRow role="radiogroup" aria-label={label} isScrollable={isScrollable}>
        {Object.entries(labels).map(([optionValue, optionLabel]) => (
          <Chip
            key={optionValue}
            role="radio"
            label={optionLabel}
            variant={variant}
            isSelected={optionValue === value}
            onPress={() => onChange(canDeselect && optionValue === value ? null : optionValue)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

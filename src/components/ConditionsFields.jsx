import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';

import { CLARITY_LABELS, CONDITION_LABELS, TIME_OF_DAY_LABELS, WIND_LABELS } from '../domain/labels';
import { ChipGroup } from './ChipGroup';
import { FormChoiceField } from './FormChoiceField';
import { FormTextField } from './FormTextField';
import { SegmentedControl } from './SegmentedControl';

/** A numeric keypad has no space, slash or letters, which "2 1/2" and "12 ft" need. */
const DEPTH_KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'default' });
const DEPTH_PLACEHOLDERS = { ft: '12 or 2 1/2', m: '3.5' };

/**
 * The fields of the form value `conditions`, which createConditionsValues makes. Render them in a `Card`.
 * @param {{ control: import('react-hook-form').Control }} props
 */
export function ConditionsFields({ control }) {
  const depthUnit = useWatch({ control, name: 'conditions.depthUnit' });
  return (
    <>
      <FormChoiceField
        as={SegmentedControl}
        control={control}
        name="conditions.clarity"
        label={CONDITION_LABELS.clarity}
        labels={CLARITY_LABELS}
      />
      <FormChoiceField
        as={SegmentedControl}
        control={control}
        name="conditions.wind"
        label={CONDITION_LABELS.wind}
        labels={WIND_LABELS}
      />
      <FormTextField
        control={control}
        name="conditions.depthText"
        label={CONDITION_LABELS.depthM}
        suffix={depthUnit}
        placeholder={`Such as ${DEPTH_PLACEHOLDERS[depthUnit]}`}
        keyboardType={DEPTH_KEYBOARD_TYPE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormChoiceField
        as={ChipGroup}
        control={control}
        name="conditions.timeOfDay"
        label={CONDITION_LABELS.timeOfDay}
        labels={TIME_OF_DAY_LABELS}
      />
    </>
  );
}

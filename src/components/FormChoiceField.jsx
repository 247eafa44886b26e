import { useController } from 'react-hook-form';

/**
 * An optional single choice bound to a react-hook-form field. Other props go to the choice control.
 * @param {object} props
 * @param {import('react').ComponentType} props.as `SegmentedControl` or `ChipGroup`
 * @param {string} props.name
 * @param {import('react-hook-form').Control} props.control
 */
export function FormChoiceField({ as: ChoiceControl, name, control, ...choiceProps }) {
  const { field } = useController({ name, control });
  return <ChoiceControl canDeselect value={field.value} onChange={field.onChange} {...choiceProps} />;
}

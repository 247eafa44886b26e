import { AppText } from './AppText';

/** The visible label of a control. The control repeats it as its accessible name. */
export function FieldLabel(textProps) {
  return <AppText variant="label" color="textSecondary" {...textProps} />;
}

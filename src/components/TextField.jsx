import { View } from 'react-native';

import { createThemedStyles } from '../context/ThemeContext';
import { countCodePoints, formatInteger } from '../domain/text';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { InputBox } from './InputBox';

/** The counter appears from this fraction of `maxLength` on. */
const COUNTER_THRESHOLD = 0.8;

/**
 * A labelled text input. Other props, `ref` included, go to `TextInput`.
 * @param {object} props
 * @param {string} props.label The visible label and accessible name.
 * @param {string | null} props.value
 * @param {string} [props.icon]
 * @param {string} [props.suffix] A unit after the text.
 * @param {import('react').ReactNode} [props.trailing] A control inside the border.
 * @param {string} [props.hint] Shown while there is no `error`.
 * @param {string} [props.error]
 * @param {number} [props.maxLength] In code points. Shows a counter near and past the limit, and never truncates.
 */
export function TextField({ label, value, hint, error, maxLength, style, ...inputProps }) {
  const styles = useStyles();
  const text = value ?? '';
  const length = countCodePoints(text);
  const hasCounter = maxLength !== undefined && length >= maxLength * COUNTER_THRESHOLD;
  const isOverLimit = hasCounter && length > maxLength;
  const errorMessage = error || (isOverLimit ? `Use at most ${formatInteger(maxLength)} characters.` : null);

  return (
    <View style={[styles.container, style]}>
      <View style={styles.labelRow}>
        <FieldLabel style={styles.label}>{label}</FieldLabel>
        {hasCounter && (
          <AppText variant="label" color={isOverLimit ? 'danger' : 'textSecondary'}>
            {`${formatInteger(length)}/${formatInteger(maxLength)}`}
          </AppText>
        )}
      </View>
      <InputBox aria-label={label} value={text} isInvalid={Boolean(errorMessage)} {...inputProps} />
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? (
        <AppText variant="small" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { gap: 6 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  label: { flexShrink: 1 },
}));

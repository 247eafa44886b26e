import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { FieldLabel } from '../../components/FieldLabel';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { SIGN_IN_CODE_LENGTH } from '../../domain/signIn';

const LABEL = `${SIGN_IN_CODE_LENGTH}-digit code`;
const CELL_INDEXES = [...Array(SIGN_IN_CODE_LENGTH).keys()];
/** iOS delivers no touches to a view with an opacity below 0.01. */
const HIDDEN_INPUT_OPACITY = 0.02;

/**
 * One cell per digit, under a single hidden input, so that paste, autofill and screen readers find one field.
 * @param {{ digits: string, error: string | null, onChangeText: (text: string) => void }} props
 */
export function CodeField({ digits, error, onChangeText }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(digits.length, SIGN_IN_CODE_LENGTH - 1) : null;

  return (
    <View style={styles.container}>
      <FieldLabel>{LABEL}</FieldLabel>
      <View>
        <View aria-hidden style={styles.cells}>
          {CELL_INDEXES.map((index) => (
            <View key={index} style={[styles.cell, error && styles.invalid, index === activeIndex && styles.active]}>
              <AppText variant="figure">{digits[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          aria-invalid={Boolean(error)}
          value={digits}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  container: { gap: 6 },
  cells: { flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    minHeight: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.sm,
    backgroundColor: colors.inputBackground,
  },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // The tiny text keeps the caret at the end, wherever a tap lands.
  input: { opacity: HIDDEN_INPUT_OPACITY, fontSize: 1, color: colors.inputBackground },
}));

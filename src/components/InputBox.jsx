import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * The bordered input of `TextField` and `SearchField`. Other props, `ref` included, go to `TextInput`.
 * @param {object} props
 * @param {string} [props.icon]
 * @param {string} [props.suffix]
 * @param {import('react').ReactNode} [props.trailing]
 * @param {boolean} [props.isInvalid]
 */
export function InputBox({ icon, suffix, trailing, isInvalid, multiline, onFocus, onBlur, style, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.box, style, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon name={icon} style={styles.icon} />}
      <TextInput
        aria-invalid={isInvalid}
        multiline={multiline}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, icon && styles.inputAfterIcon, multiline && styles.multilineInput]}
        {...inputProps}
      />
      {suffix ? (
        <AppText color="textSecondary" style={styles.suffix}>
          {suffix}
        </AppText>
      ) : null}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing, typography }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.sm,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  icon: { marginLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterIcon: { paddingLeft: spacing.sm },
  multilineInput: { minHeight: 104, textAlignVertical: 'top' },
  suffix: { marginRight: spacing.md },
}));

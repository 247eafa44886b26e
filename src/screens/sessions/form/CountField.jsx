import { useController } from 'react-hook-form';
import { AccessibilityInfo, TextInput, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { useServices } from '../../../context/ServicesContext';
import { createThemedStyles, useTheme } from '../../../context/ThemeContext';
import { stepCount } from '../../../domain/counts';
import { StepButton } from './StepButton';

const INPUT_WIDTH = 54;
const MAX_FONT_SCALE = 2;
const MAX_LARGE_DIGIT_COUNT = 2;

/**
 * A count with large step buttons, which can also be typed.
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {string} props.name
 * @param {string} props.label
 * @param {string} props.icon
 * @param {string} [props.dependentName] A field whose error depends on this count.
 */
export function CountField({ control, name, label, icon, dependentName }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { haptics } = useServices().adapters;
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  const { value, onChange } = field;

  function applyStep(step) {
    const text = stepCount(value, step);
    onChange(text);
    haptics.notifySelection();
    AccessibilityInfo.announceForAccessibility(`${label} ${text}`);
  }

  const getStepProps = (step) => ({ isDisabled: stepCount(value, step) === value, onPress: () => applyStep(step) });

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.label}>
          <Icon name={icon} size={22} color="primary" />
          <AppText variant="heading">{label}</AppText>
        </View>
        <View style={styles.stepper}>
          <StepButton label={`Decrease ${name}`} {...getStepProps(-1)} />
          <TextInput
            aria-label={label}
            aria-invalid={fieldState.invalid}
            value={value}
            onChangeText={onChange}
            placeholder="0"
            placeholderTextColor={colors.textSecondary}
            keyboardType="number-pad"
            keyboardAppearance={isDark ? 'dark' : 'light'}
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
              styles.input,
              { width: INPUT_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE) },
              value.length > MAX_LARGE_DIGIT_COUNT && styles.longInput,
              fieldState.invalid && styles.invalidInput,
            ]}
          />
          <StepButton isIncrement label={`Increase ${name}`} {...getStepProps(1)} />
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing, typography }) => ({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  label: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: {
    minHeight: sizes.largeTouchTarget,
    padding: 0,
    textAlign: 'center',
    fontFamily: typography.largeTitle.fontFamily,
    fontSize: typography.largeTitle.fontSize,
    fontVariant: typography.figure.fontVariant,
    color: colors.text,
  },
  longInput: { fontSize: typography.heading.fontSize },
  invalidInput: { color: colors.danger },
}));

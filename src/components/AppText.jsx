import { Text } from 'react-native';

import { useTheme } from '../context/ThemeContext';

const MAX_FONT_SCALE = 2;

/**
 * Text in the theme's typography. Other props go to `Text`.
 * @param {object} props
 * @param {string} [props.variant] A key of `theme.typography`.
 * @param {string} [props.color] A key of `theme.colors`.
 * @param {'regular' | 'medium' | 'semiBold' | 'bold'} [props.weight] Overrides the variant's weight.
 * @param {'left' | 'center' | 'right'} [props.align]
 */
export function AppText({ variant = 'body', color = 'text', weight, align, style, ...textProps }) {
  const { colors, fonts, typography } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { parseColors } from '../../domain/colors';

/**
 * A decorative dot in the one or two colors that `colorText` names. Renders nothing when it names none.
 * @param {{ colorText: string | null, size?: number, style?: object }} props
 */
export function ColorSwatch({ colorText, size = 14, style }) {
  const styles = useStyles();
  const colors = parseColors(colorText);
  if (colors.length === 0) return null;

  return (
    <View aria-hidden style={[styles.swatch, { width: size, height: size }, style]}>
      {colors.map((color) => (
        <View key={color} style={[styles.segment, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  swatch: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.swatchBorder,
    borderRadius: radii.pill,
  },
  segment: { flex: 1 },
}));

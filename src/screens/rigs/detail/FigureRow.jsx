import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { createThemedStyles } from '../../../context/ThemeContext';

/** From this font scale on, four labels no longer fit in one line. */
const TWO_COLUMN_FONT_SCALE = 1.15;

/**
 * Four figures side by side, each above its label. Large text puts them in two lines.
 * @param {{ figures: { label: string, value: string, spokenLabel?: string }[], variant: string, color?: string }} props
 */
export function FigureRow({ figures, variant, color }) {
  const styles = useStyles();
  const width = useWindowDimensions().fontScale < TWO_COLUMN_FONT_SCALE ? '25%' : '50%';

  return (
    <View style={styles.row}>
      {figures.map(({ label, value, spokenLabel = label }) => (
        <View key={label} accessible role="group" aria-label={`${spokenLabel}: ${value}`} style={{ width }}>
          <AppText variant={variant} color={color} align="center" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="small" color="textSecondary" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
}));

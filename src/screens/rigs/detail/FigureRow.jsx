import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useIsNarrowLayout } from '../useIsNarrowLayout';

/** With a fixed line height, iOS shrinks the text to 4 pt whenever rounding makes its frame slightly too short. */
const FITTED_TEXT_PROPS = {
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  style: { lineHeight: undefined },
};

/**
 * Four figures side by side, each above its label. A narrow layout puts them in two lines.
 * @param {{ figures: { label: string, value: string, spokenLabel?: string }[], variant: string, color?: string }} props
 */
export function FigureRow({ figures, variant, color }) {
  const styles = useStyles();
  const width = useIsNarrowLayout() ? '50%' : '25%';

  return (
    <View style={styles.row}>
      {figures.map(({ label, value, spokenLabel = label }) => (
        <View key={label} accessible role="group" aria-label={`${spokenLabel}: ${value}`} style={{ width }}>
          <AppText variant={variant} color={color} {...FITTED_TEXT_PROPS}>
            {value}
          </AppText>
          <AppText variant="small" color="textSecondary" {...FITTED_TEXT_PROPS}>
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

import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatFigures } from '../../domain/figures';
import { formatCount } from '../../domain/text';
import { IconText } from './IconText';

/** Returns the figures of a `RigResultsLine` as `{ icon, iconColor, text, spokenText }` objects. */
export function listResultItems({ totals, hasCatchRate, hasConditions }) {
  if (totals.sessionCount === 0) return [{ icon: 'calendar-outline', text: 'No sessions yet' }];
  const { catchesPerSession, meanConfidence } = formatFigures(totals);
  const catchRateItem = {
    icon: 'fish',
    iconColor: 'primary',
    text: `${catchesPerSession} per session`,
    spokenText: `${catchesPerSession} catches per session`,
  };
  return [
    ...(hasCatchRate ? [catchRateItem] : []),
    {
      icon: 'calendar-outline',
      text: formatCount(totals.sessionCount, hasConditions ? 'matching session' : 'session'),
    },
    { icon: 'star', iconColor: 'star', text: meanConfidence, spokenText: `confidence ${meanConfidence}` },
  ];
}

/** Returns what a screen reader says for the result of listResultItems. */
export function describeResultItems(items) {
  return items.map(({ text, spokenText }) => spokenText ?? text).join(', ');
}

/**
 * A rig's results in one wrapping line.
 * @param {{ items: object[] }} props the result of listResultItems
 */
export function RigResultsLine({ items }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {items.map(({ icon, iconColor, text }) => (
        <IconText key={icon} icon={icon} iconColor={iconColor} weight={iconColor ? 'semiBold' : 'regular'}>
          {text}
        </IconText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2 },
}));

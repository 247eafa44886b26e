import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { IconText } from './IconText';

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

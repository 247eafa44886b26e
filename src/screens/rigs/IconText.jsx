import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../context/ThemeContext';

/**
 * A small icon before a caption. Other props go to `AppText`.
 * @param {{ icon: string, iconColor?: string }} props
 */
export function IconText({ icon, iconColor = 'textSecondary', ...textProps }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color={iconColor} />
      <AppText variant="caption" style={styles.text} {...textProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
}));

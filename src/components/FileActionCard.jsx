import { View } from 'react-native';

import { createThemedStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

/**
 * A card that explains one kind of file. Its children, which end with the button, follow the description.
 * @param {{ icon: string, title: string, subtitle: string, description: string }} props
 */
export function FileActionCard({ icon, title, subtitle, description, children }) {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.iconTile}>
          <Icon name={icon} size={24} color="onPrimaryContainer" />
        </View>
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
      </View>
      <AppText>{description}</AppText>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
  titles: { flex: 1, gap: 2 },
}));

import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../context/ThemeContext';

/**
 * A card of short statements, each with an icon.
 * @param {{ items: { icon: string, title: string, message: string }[] }} props
 */
export function FeatureList({ items }) {
  const styles = useStyles();
  return (
    <Card role="list">
      {items.map(({ icon, title, message }) => (
        <View key={title} accessible role="listitem" style={styles.item}>
          <View style={styles.iconTile}>
            <Icon name={icon} color="onPrimaryContainer" />
          </View>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
}));

import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RigThumbnail } from '../../components/diagram/RigThumbnail';
import { Icon } from '../../components/Icon';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';

const MIN_WIDTH_FOR_THUMBNAIL = 360;

/**
 * The head of one column, which opens the rig picker.
 * @param {{ side: { name: string, color: string }, entry: { rig: object } | null, onPress: () => void }} props
 */
export function ComparedRigButton({ side, entry, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const rig = entry?.rig;

  return (
    <Card
      aria-label={`${side.name}: ${rig ? [rig.variantName, rig.name].filter(Boolean).join(', ') : 'not chosen'}`}
      style={[styles.card, { borderBottomColor: colors[side.color] }]}
      onPress={onPress}
    >
      {rig && width / fontScale >= MIN_WIDTH_FOR_THUMBNAIL && (
        <RigThumbnail components={rig.components} width={36} height={52} />
      )}
      <View style={styles.names}>
        <AppText variant="label" weight="bold" color={rig ? 'text' : 'textSecondary'} numberOfLines={3}>
          {rig ? (rig.variantName ?? rig.name) : side.name}
        </AppText>
        {rig?.variantName && (
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            {rig.name}
          </AppText>
        )}
      </View>
      <Icon name="chevron-down" size={16} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: {
    flex: 1,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderBottomWidth: 4,
  },
  names: { flex: 1 },
}));

import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { DIAGRAM_COLORS } from '../../domain/diagram/palette';
import { formatComponentKind } from '../../domain/diagram/rows';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ColorSwatch } from './ColorSwatch';

/**
 * The text of a `DiagramRow`: every field of one component.
 * @param {{ component: object, isLarge: boolean, markerText?: string }} props
 */
export function ComponentDetails({ component, isLarge, markerText }) {
  const styles = useStyles();
  const { description, size, color, material, lengthText } = component;
  const kind = formatComponentKind(component);
  const detailVariant = isLarge ? 'body' : 'caption';
  const appearance = [color, material].filter(Boolean).join(' · ');

  return (
    <>
      {description ? (
        <AppText variant="overline" style={styles.kind}>
          {kind}
        </AppText>
      ) : null}
      <View style={styles.titleLine}>
        <AppText
          variant={isLarge ? 'title' : 'bodyStrong'}
          weight="semiBold"
          style={[styles.title, isLarge && styles.largeTitle]}
        >
          {description || kind}
        </AppText>
        {size ? (
          <AppText
            variant={detailVariant}
            weight={isLarge ? 'bold' : 'medium'}
            style={[styles.size, isLarge && styles.largeSize]}
          >
            {size}
          </AppText>
        ) : null}
      </View>
      {appearance || lengthText ? (
        <View style={styles.detailLine}>
          {lengthText ? (
            <View style={styles.length}>
              <Icon name="resize" size={13} style={styles.lengthIcon} />
              <AppText variant={detailVariant} weight="semiBold" style={styles.lengthText}>
                {lengthText}
              </AppText>
            </View>
          ) : null}
          {appearance ? (
            <View style={styles.appearance}>
              <ColorSwatch colorText={color} size={isLarge ? 15 : 12} />
              <AppText variant={detailVariant} style={styles.appearanceText}>
                {appearance}
              </AppText>
            </View>
          ) : null}
        </View>
      ) : null}
      {markerText ? (
        <View style={styles.marker}>
          <AppText variant="label" weight="semiBold" style={styles.markerText}>
            {markerText}
          </AppText>
        </View>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  kind: { color: DIAGRAM_COLORS.label },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '55%', color: DIAGRAM_COLORS.text },
  largeTitle: { flexBasis: '100%' },
  size: { flexShrink: 1, color: DIAGRAM_COLORS.textSecondary },
  largeSize: { color: DIAGRAM_COLORS.text },
  detailLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2 },
  length: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: DIAGRAM_COLORS.sky,
  },
  lengthIcon: { color: DIAGRAM_COLORS.ink, transform: [{ rotate: '-45deg' }] },
  lengthText: { flexShrink: 1, color: DIAGRAM_COLORS.ink },
  appearance: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  appearanceText: { flexShrink: 1, color: DIAGRAM_COLORS.textSecondary },
  marker: {
    alignSelf: 'flex-start',
    marginTop: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: DIAGRAM_COLORS.brass,
  },
  markerText: { color: DIAGRAM_COLORS.ink },
}));

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { RigCover } from '../../../components/RigCover';
import { Tag } from '../../../components/Tag';
import { createThemedStyles } from '../../../context/ThemeContext';
import { formatSpeciesAndStyle } from '../../../domain/rigs';
import { IconText } from '../IconText';
import { useIsNarrowLayout } from '../useIsNarrowLayout';
import { createRowLabel, listResultItems } from '../resultItems';
import { RigResultsLine } from '../RigResultsLine';

const COVER_WIDTH = 96;
const NARROW_COVER_WIDTH = 64;
const COVER_HEIGHT = 112;
const MAX_VISIBLE_TAG_COUNT = 3;

/**
 * One rig in the Rigs list. It opens Rig Detail.
 * @param {object} props an item of rigList.listRigs, with `hasCatchRate` and `hasConditions` of listResultItems
 */
export const RigCard = memo(function RigCard({ rig, photo, totals, hasCatchRate, hasConditions }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const coverWidth = useIsNarrowLayout() ? NARROW_COVER_WIDTH : COVER_WIDTH;
  const variantText = rig.variantName && `Variant of ${rig.name}`;
  const title = rig.variantName ?? rig.name;
  const speciesAndStyle = formatSpeciesAndStyle(rig);
  const shownTags = rig.tags.slice(0, MAX_VISIBLE_TAG_COUNT);
  const hiddenTagsText = rig.tags.length > MAX_VISIBLE_TAG_COUNT ? `+${rig.tags.length - MAX_VISIBLE_TAG_COUNT}` : null;
  const resultItems = listResultItems({ totals, hasCatchRate, hasConditions });

  return (
    <Card
      aria-label={createRowLabel([variantText, title, speciesAndStyle, ...shownTags, hiddenTagsText], resultItems)}
      onPress={() => navigation.navigate('RigDetail', { rigId: rig.id })}
      style={styles.card}
    >
      <RigCover rig={rig} photo={photo} width={coverWidth} height={COVER_HEIGHT} />
      <View style={styles.texts}>
        <View>
          {variantText && (
            <IconText
              icon="git-branch-outline"
              iconColor="primary"
              variant="overline"
              color="primary"
              numberOfLines={2}
            >
              {variantText}
            </IconText>
          )}
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          {speciesAndStyle ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {speciesAndStyle}
            </AppText>
          ) : null}
        </View>
        {shownTags.length > 0 && (
          <View style={styles.tags}>
            {shownTags.map((tag, index) => (
              <Tag key={index} label={tag} />
            ))}
            {hiddenTagsText && <Tag tone="neutral" label={hiddenTagsText} />}
          </View>
        )}
        <RigResultsLine items={resultItems} />
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 6 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));

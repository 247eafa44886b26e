import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { RigCover } from '../../../components/RigCover';
import { Tag } from '../../../components/Tag';
import { createThemedStyles } from '../../../context/ThemeContext';
import { formatRigName, formatSpeciesAndStyle } from '../../../domain/rigs';
import { IconText } from '../IconText';
import { describeResultItems, listResultItems, RigResultsLine } from '../RigResultsLine';

const COVER_WIDTH = 96;
const COVER_HEIGHT = 112;
const MAX_TAG_COUNT = 3;

/**
 * One rig in the Rigs list. It opens Rig Detail.
 * @param {object} props `rig`, `photo` and `totals` are an item of rigList.listRigs
 * @param {boolean} props.hasCatchRate also shows catches per session
 * @param {boolean} props.hasConditions totals cover only the sessions that match a condition filter
 */
export const RigCard = memo(function RigCard({ rig, photo, totals, hasCatchRate, hasConditions }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const speciesAndStyle = formatSpeciesAndStyle(rig);
  const shownTags = rig.tags.slice(0, MAX_TAG_COUNT);
  const resultItems = listResultItems({ totals, hasCatchRate, hasConditions });

  return (
    <Card
      aria-label={[formatRigName(rig), speciesAndStyle, ...shownTags, describeResultItems(resultItems)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('RigDetail', { rigId: rig.id })}
      style={styles.card}
    >
      <RigCover rig={rig} photo={photo} width={COVER_WIDTH} height={COVER_HEIGHT} />
      <View style={styles.texts}>
        <View>
          {rig.variantName && (
            <IconText
              icon="git-branch-outline"
              iconColor="primary"
              variant="overline"
              color="primary"
              numberOfLines={2}
            >
              {`Variant of ${rig.name}`}
            </IconText>
          )}
          <AppText variant="heading" numberOfLines={2}>
            {rig.variantName ?? rig.name}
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
            {rig.tags.length > MAX_TAG_COUNT && <Tag tone="neutral" label={`+${rig.tags.length - MAX_TAG_COUNT}`} />}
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

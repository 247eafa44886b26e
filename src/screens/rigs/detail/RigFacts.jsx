import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Tag } from '../../../components/Tag';
import { createThemedStyles } from '../../../context/ThemeContext';
import { formatRigName, formatSpeciesAndStyle } from '../../../domain/rigs';
import { countCodePoints, formatCount } from '../../../domain/text';
import { IconText } from '../IconText';

/** The screen header can truncate a longer name. */
const MAX_HEADER_NAME_LENGTH = 26;

/** A rig's species, style, place, photo count and tags, after its full name if that is long. */
export function RigFacts({ rig, photoCount }) {
  const styles = useStyles();
  const hasLongName = [rig.name, rig.variantName ?? ''].some((text) => countCodePoints(text) > MAX_HEADER_NAME_LENGTH);
  const facts = [
    { icon: 'fish-outline', text: formatSpeciesAndStyle(rig) },
    { icon: 'location-outline', text: rig.placeLabel },
    { icon: 'images-outline', text: photoCount > 1 && formatCount(photoCount, 'photo') },
  ].filter(({ text }) => text);

  return (
    <>
      {hasLongName && <AppText variant="heading">{formatRigName(rig)}</AppText>}
      {(facts.length > 0 || rig.tags.length > 0) && (
        <View style={styles.facts}>
          {facts.map(({ icon, text }) => (
            <IconText key={icon} icon={icon} color="textSecondary">
              {text}
            </IconText>
          ))}
          <View style={styles.tags}>
            {rig.tags.map((tag, index) => (
              <Tag key={index} label={tag} />
            ))}
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md, rowGap: spacing.sm },
  tags: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));

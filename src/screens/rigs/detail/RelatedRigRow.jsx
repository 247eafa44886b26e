import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { RigCover } from '../../../components/RigCover';
import { createThemedStyles } from '../../../context/ThemeContext';
import { UPGRADE_REASONS } from '../../../domain/plan';
import { usePlanGate } from '../../../hooks/usePlanGate';
import { createRowLabel, listResultItems } from '../resultItems';
import { RigResultsLine } from '../RigResultsLine';

const COVER_WIDTH = 48;
const COVER_HEIGHT = 64;

/**
 * A parent or a variant with its results. The row opens that rig, and its button compares the two.
 * @param {object} props
 * @param {{ rig: object, photo: object | null, totals: object }} props.item
 * @param {string} props.title
 * @param {string} [props.changesText]
 * @param {{ leftRigId: string, rightRigId: string }} props.compareParameters
 */
export function RelatedRigRow({ item: { rig, photo, totals }, title, changesText, compareParameters }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { checkFeature } = usePlanGate();
  const resultItems = listResultItems({ totals, hasCatchRate: true });

  function openRig() {
    // A second tap can arrive before the transition starts, and push would stack the rig twice.
    if (navigation.isFocused()) navigation.push('RigDetail', { rigId: rig.id });
  }

  function openCompare() {
    if (checkFeature(UPGRADE_REASONS.compare)) navigation.navigate('Compare', compareParameters);
  }

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={createRowLabel([title, changesText], resultItems)}
        onPress={openRig}
        style={({ pressed }) => [styles.link, pressed && styles.pressed]}
      >
        <RigCover rig={rig} photo={photo} width={COVER_WIDTH} height={COVER_HEIGHT} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          {changesText && (
            <AppText variant="caption" color="textSecondary" numberOfLines={3}>
              {changesText}
            </AppText>
          )}
          <RigResultsLine items={resultItems} />
        </View>
      </Pressable>
      <IconButton icon="git-compare-outline" label={`Compare with ${title}`} onPress={openCompare} />
    </View>
  );
}

const useStyles = createThemedStyles(({ opacity, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pressed: { opacity: opacity.pressed },
  texts: { flex: 1, gap: 2 },
}));

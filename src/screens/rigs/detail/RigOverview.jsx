import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { RigDiagram } from '../../../components/diagram/RigDiagram';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { createThemedStyles } from '../../../context/ThemeContext';
import { ParentRigCard } from './ParentRigCard';
import { PhotoStrip } from './PhotoStrip';
import { RigConditionsCard } from './RigConditionsCard';
import { RigFacts } from './RigFacts';
import { RigTotalsCard } from './RigTotalsCard';
import { VariantsCard } from './VariantsCard';

/** Everything in Rig Detail above the sessions. `RigDetailContent` documents `details`. */
export const RigOverview = memo(function RigOverview({ details: { rig, photos, totals, parent, variants } }) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.overview}>
      {photos.length > 0 && (
        <PhotoStrip
          photos={photos}
          onOpenPhoto={(photoIndex) => navigation.navigate('PhotoViewer', { rigId: rig.id, photoIndex })}
        />
      )}
      <RigFacts rig={rig} photoCount={photos.length} />
      {rig.components.length > 0 ? (
        <RigDiagram components={rig.components} />
      ) : (
        <Notice
          title="No parts yet"
          message="Add the line, hook and lure, and Retie draws the rig here."
          actionLabel="Add parts"
          onAction={() => navigation.navigate('RigEditor', { rigId: rig.id })}
        />
      )}
      <RigTotalsCard totals={totals} />
      {rig.parentRigId && <ParentRigCard rig={rig} parent={parent} />}
      {variants.length > 0 && <VariantsCard rig={rig} variants={variants} />}
      <RigConditionsCard conditions={rig.conditions} />
      {rig.notes && (
        <Card title="Notes">
          <AppText selectable>{rig.notes}</AppText>
        </Card>
      )}
      <SectionHeader title="Sessions" style={styles.sessionsHeader} />
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  overview: { gap: spacing.md },
  sessionsHeader: { marginVertical: spacing.sm },
}));

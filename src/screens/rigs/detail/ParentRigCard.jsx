import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { summarizeChanges } from '../../../domain/compare';
import { formatRigName } from '../../../domain/rigs';
import { useDepthUnit } from '../../../hooks/useStores';
import { RelatedRigRow } from './RelatedRigRow';

/**
 * The rig from which a variant was duplicated.
 * @param {{ rig: object, parent: object | null }} props parent is null if it has been deleted
 */
export function ParentRigCard({ rig, parent }) {
  const depthUnit = useDepthUnit();

  return (
    <Card title="Original rig">
      {parent ? (
        <>
          <RelatedRigRow
            item={parent}
            title={formatRigName(parent.rig)}
            compareParameters={{ leftRigId: parent.rig.id, rightRigId: rig.id }}
          />
          <Divider />
          <View accessible>
            <AppText variant="overline" color="textSecondary">
              Changed in this variant
            </AppText>
            <AppText weight="medium">{summarizeChanges(parent.rig, rig, depthUnit)}</AppText>
          </View>
        </>
      ) : (
        <AppText color="textSecondary">
          The original is no longer in your notebook. This variant keeps its own parts, photos and sessions.
        </AppText>
      )}
    </Card>
  );
}

import { DeletedRecordState } from '../../components/DeletedRecordState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';
import { RigBottomBar } from './detail/RigBottomBar';
import { RigDetailContent } from './detail/RigDetailContent';
import { RigHeaderActions } from './detail/RigHeaderActions';

/** One rig: its photos, diagram, results, variants and sessions. The route parameter is `rigId`. */
export function RigDetailScreen({ navigation, route }) {
  const { rigId } = route.params;
  const { rigs, rigList } = useServices();
  const query = useNotebookQuery(['rigDetail', rigId], async () => {
    const rigWithPhotos = await rigs.getRig(rigId);
    return rigWithPhotos && { ...rigWithPhotos, ...(await rigList.getRelatedRigs(rigId)) };
  });
  const details = query.data;

  if (details === undefined) {
    return (
      <Screen title="Rig" onBack={navigation.goBack}>
        <QueryState query={query} subject="this rig" />
      </Screen>
    );
  }
  if (details === null) {
    return (
      <Screen title="Rig" onBack={navigation.goBack}>
        <DeletedRecordState subject="rig" />
      </Screen>
    );
  }

  const { name, variantName } = details.rig;
  return (
    <Screen
      key={rigId}
      title={variantName ?? name}
      subtitle={variantName ? `Variant of ${name}` : undefined}
      onBack={navigation.goBack}
      actions={<RigHeaderActions details={details} />}
      footer={<RigBottomBar rigId={rigId} />}
    >
      <RigDetailContent details={details} />
    </Screen>
  );
}

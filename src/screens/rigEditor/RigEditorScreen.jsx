import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { DeletedRecordState } from '../../components/DeletedRecordState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { createRigValues, getRigDraftKey } from '../../domain/rigForm';
import { createEmptyRig } from '../../domain/rigs';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useDepthUnit } from '../../hooks/useStores';
import { RigForm } from './RigForm';

/** Returns `{ values, initial, isResumed }` from the rig's draft, else from the rig, or null if it has neither. */
async function loadForm({ adapters, drafts, rigs }, rigId, depthUnit) {
  if (!rigId) {
    const rig = createEmptyRig(adapters.crypto.createUuid(), adapters.clock.now());
    return { values: createRigValues({ rig, photos: [] }, depthUnit), initial: null, isResumed: false };
  }
  const draft = await drafts.getDraft(getRigDraftKey(rigId));
  if (draft) return { ...draft.content, isResumed: true };
  const initial = await rigs.getRig(rigId);
  return initial && { values: createRigValues(initial, depthUnit), initial, isResumed: false };
}

/** Creates or edits a rig. The parameter `rigId` may also name a new rig that exists only as a draft. */
export function RigEditorScreen({ navigation, route }) {
  const { rigId } = route.params ?? {};
  const services = useServices();
  const depthUnit = useDepthUnit();
  const handleError = useErrorHandler();
  const [resetCount, setResetCount] = useState(0);
  const query = useQuery({
    queryKey: ['rigForm', route.key, rigId, resetCount],
    queryFn: () => loadForm(services, rigId, depthUnit),
    // A notebook change must not reload an open form.
    staleTime: 'static',
  });

  async function discardDraft() {
    try {
      await services.drafts.discardDraft(getRigDraftKey(rigId));
      setResetCount(resetCount + 1);
    } catch (error) {
      await handleError(error, 'The draft was not discarded');
    }
  }

  if (query.data) return <RigForm key={query.data.values.id} {...query.data} onDiscardDraft={discardDraft} />;
  return (
    <Screen title={rigId ? 'Edit rig' : 'New rig'} onClose={navigation.goBack}>
      {query.data === null ? <DeletedRecordState subject="rig" /> : <QueryState query={query} subject="this rig" />}
    </Screen>
  );
}

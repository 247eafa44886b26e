import { useServices } from '../../context/ServicesContext';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';

/** Returns a rig, null if it is deleted or rigId is null, or undefined while it loads. */
export function useLiveRig(rigId) {
  const { rigs } = useServices();
  return useNotebookQuery(['liveRig', rigId], async () => (rigId && (await rigs.getRig(rigId))?.rig) ?? null).data;
}

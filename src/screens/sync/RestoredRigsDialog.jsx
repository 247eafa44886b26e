import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useServices } from '../../context/ServicesContext';
import { formatInteger } from '../../domain/text';
import { useAppStore } from '../../hooks/useStores';

const MAX_NAME_COUNT = 5;

function describeRestoredRigs(rigs) {
  const names = rigs.slice(0, MAX_NAME_COUNT).map(({ name }) => `“${name}”`);
  if (rigs.length === 1) {
    return {
      title: 'Rig restored',
      message: `${names[0]} was deleted on one phone while another added a session or photo to it. The rig is back, so that nothing new is lost.`,
    };
  }
  if (rigs.length > MAX_NAME_COUNT) names.push(`And ${formatInteger(rigs.length - MAX_NAME_COUNT)} more`);
  return {
    title: `${formatInteger(rigs.length)} rigs restored`,
    message: `These were deleted on one phone while another added sessions or photos to them. They are back, so that nothing new is lost.\n\n${names.join('\n')}`,
  };
}

/** Names the deleted rigs that sync brought back, if there are any. */
export function RestoredRigsDialog() {
  const { sync } = useServices();
  const restoredRigs = useAppStore('sync', (state) => state.restoredRigs);
  if (restoredRigs.length === 0) return null;

  return (
    <Dialog
      isVisible
      {...describeRestoredRigs(restoredRigs)}
      onClose={sync.dismissRestoredRigs}
      actions={<Button title="OK" onPress={sync.dismissRestoredRigs} />}
    />
  );
}

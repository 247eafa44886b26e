import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FloatIllustration } from '../../../components/FloatIllustration';

/** The content of the Rigs tab before the first rig. */
export function EmptyNotebook({ onCreateRig, onOpenTemplates }) {
  return (
    <EmptyState
      illustration={<FloatIllustration />}
      title="Never lose a rig that worked"
      message="Write it down once, from rod to hook. Tie it again next season."
      actions={
        <>
          <Button title="Create your first rig" icon="add" onPress={onCreateRig} />
          <Button title="Start from a classic rig" variant="text" onPress={onOpenTemplates} />
        </>
      }
    />
  );
}

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FloatIllustration } from '../../../components/FloatIllustration';
import { createThemedStyles } from '../../../context/ThemeContext';
import { RigDraftNotice } from '../../rigEditor/RigDraftNotice';

/** The content of the Rigs tab before the first rig. */
export function EmptyNotebook({ onCreateRig, onOpenTemplates }) {
  const styles = useStyles();
  return (
    <>
      <RigDraftNotice style={styles.draftNotice} />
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
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ draftNotice: { margin: spacing.lg, marginBottom: 0 } }));

import { View } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { createThemedStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';

/** A stray tap beside the dialog must not discard minutes of work. */
const ignoreClose = () => {};

/**
 * The modal dialog of a long task. It keeps the screen awake, because a locked phone suspends the app.
 * @param {object} props
 * @param {string} props.title
 * @param {import('../services/taskProgress').Progress} props.progress
 * @param {boolean} props.isCancelling
 * @param {() => void} props.onCancel
 */
export function ProgressDialog({ title, progress, isCancelling, onCancel }) {
  const styles = useStyles();
  const { useKeepAwake } = useServices().adapters;
  useKeepAwake();
  const { label, completedCount, totalCount } = progress;
  const fraction = totalCount > 0 ? completedCount / totalCount : 0;

  return (
    <Dialog
      isVisible
      title={title}
      message="Keep Retie open until this finishes."
      onClose={ignoreClose}
      actions={<Button title="Cancel" variant="secondary" isLoading={isCancelling} onPress={onCancel} />}
    >
      <View style={styles.progress}>
        <ProgressBar label={label} value={fraction} />
        <View style={styles.captions}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {Math.round(fraction * 100)}%
          </AppText>
        </View>
      </View>
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  progress: { gap: spacing.sm },
  captions: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
}));

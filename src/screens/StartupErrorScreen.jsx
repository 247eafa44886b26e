import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { NewerNotebookError } from '../domain/errors';

const NEWER_NOTEBOOK_TEXT = {
  title: 'Update Retie to continue',
  message:
    'This notebook was saved by a newer version of Retie. Install the latest version to open it. Nothing has been changed or removed.',
};
const UNREADABLE_NOTEBOOK_TEXT = {
  title: 'Your notebook could not be opened',
  message:
    'Nothing has been changed or removed. Check that your phone has free storage, then try again. Keep Retie installed: removing it also removes the notebook.',
};

/** Shown instead of the app when the notebook cannot be opened. It offers no reset. */
export function StartupErrorScreen({ error, onRetry }) {
  const text = error instanceof NewerNotebookError ? NEWER_NOTEBOOK_TEXT : UNREADABLE_NOTEBOOK_TEXT;
  return (
    <Screen title="Retie">
      <ErrorState {...text} onRetry={onRetry} />
    </Screen>
  );
}

import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useServices } from '../../context/ServicesContext';
import { formatCount, formatInteger } from '../../domain/text';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useAppStore } from '../../hooks/useStores';
import { formatChangeCount } from './describeSyncStatus';

function describeOtherAccount({ email, pendingCount, rejectedCount }, sync) {
  const unsyncedCount = pendingCount + rejectedCount;
  const lossText =
    unsyncedCount > 0
      ? `You would lose ${formatChangeCount(unsyncedCount)} that never synced.`
      : 'This phone has no unsynced changes.';
  return {
    title: 'Merge or replace?',
    message:
      `This phone last synced with another account, and ${email} has its own notebook.\n\n` +
      `Merging keeps both. Replacing erases this phone’s notebook. ${lossText}`,
    keep: { title: 'Merge both notebooks', answer: () => sync.answerOtherAccount('merge') },
    remove: {
      title: 'Replace this phone’s notebook',
      warning: `This cannot be undone. ${lossText}`,
      answer: () => sync.answerOtherAccount('replace'),
    },
  };
}

function describeMassRemoval({ question: { removalCount, recordCount } }, sync) {
  return {
    title: `Remove ${formatCount(removalCount, 'entry', 'entries')} from this phone?`,
    message:
      `Your cloud copy no longer has ${formatInteger(removalCount)} of the ${formatInteger(recordCount)} rigs, sessions ` +
      'and photos here. They were probably deleted on another phone over 30 days ago.\n\n' +
      'Keeping them brings them back on all your phones.',
    keep: { title: 'Keep them', answer: () => sync.answerMassRemoval('keep') },
    remove: {
      title: 'Remove them',
      warning: 'This cannot be undone: the cloud has no copy of them.',
      answer: () => sync.answerMassRemoval('remove'),
    },
  };
}

const DESCRIBERS = { otherAccount: describeOtherAccount, massRemoval: describeMassRemoval };

/**
 * Asks the question on which sync is paused, if there is one. It can open under a tap that was meant for the screen, so
 * the answer that erases records takes a confirmation.
 * @param {{ onClose: () => void }} props onClose is also called after an answer
 */
export function SyncQuestionDialog({ onClose }) {
  const { sync } = useServices();
  const handleError = useErrorHandler();
  const state = useAppStore('sync');
  const [isConfirming, setIsConfirming] = useState(false);
  if (!state.question) return null;
  const { title, message, keep, remove } = DESCRIBERS[state.question.type](state, sync);

  function submitChoice(choice) {
    onClose();
    choice.answer().catch((error) => handleError(error, 'Sync could not continue'));
  }

  if (isConfirming) {
    return (
      <Dialog
        isVisible
        title="Erase from this phone?"
        message={remove.warning}
        onClose={() => setIsConfirming(false)}
        actions={
          <>
            <Button title="Erase" variant="danger" onPress={() => submitChoice(remove)} />
            <Button title="Go back" variant="secondary" onPress={() => setIsConfirming(false)} />
          </>
        }
      />
    );
  }
  return (
    <Dialog
      isVisible
      title={title}
      message={message}
      onClose={onClose}
      actions={
        <>
          <Button title={keep.title} onPress={() => submitChoice(keep)} />
          <Button title={remove.title} variant="danger" onPress={() => setIsConfirming(true)} />
          <Button title="Decide later" variant="text" onPress={onClose} />
        </>
      }
    />
  );
}

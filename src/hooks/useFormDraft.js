import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDialog } from '../components/DialogProvider';
import { useServices } from '../context/ServicesContext';
import { useErrorHandler } from './useErrorHandler';

const LEAVE_DIALOG = {
  title: 'Leave without saving?',
  message: 'You can keep what you entered as a draft and continue later.',
  actions: [
    { label: 'Keep as draft', value: 'keep' },
    { label: 'Discard', value: 'discard', variant: 'danger' },
    { label: 'Keep editing', value: null, variant: 'text' },
  ],
};

/**
 * Saves a react-hook-form form as a draft on each change, and asks before a changed form is left. The draft's content
 * is `{ values, initial }`.
 * @param {object} options
 * @param {object} options.form the result of useForm
 * @param {string} options.draftKey
 * @param {unknown} options.initial the stored records that the form edits, so that a resumed form saves only its changes
 * @param {boolean} options.isResumed whether the form's values came from a draft
 * @returns {(save: () => Promise<unknown>, leave: (result: unknown) => void) => Promise<void>} submitForm, which runs
 *   save once however often it is called, then leave without the question. If save rejects, so does submitForm.
 */
export function useFormDraft({ form, draftKey, initial, isResumed }) {
  const navigation = useNavigation();
  const { adapters, drafts } = useServices();
  const { showDialog } = useDialog();
  const handleError = useErrorHandler();
  const [isChanged, setIsChanged] = useState(isResumed);
  const phaseRef = useRef('editing');

  useEffect(() => {
    let previousJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const json = JSON.stringify(values);
        // A draft written after a save or a discard began would outlive it, although both delete the draft.
        if (json === previousJson || phaseRef.current !== 'editing') return;
        previousJson = json;
        setIsChanged(true);
        drafts
          .saveDraft(draftKey, { values, initial })
          .catch((error) => console.warn(`saveDraft failed: key=${draftKey} ${error.message}`));
      },
    });
  }, [form, drafts, draftKey, initial]);

  /** Runs task, which deletes the draft. Editing resumes only if it rejects. */
  async function finishEditing(task) {
    phaseRef.current = 'finishing';
    const result = await task().catch((error) => {
      phaseRef.current = 'editing';
      throw error;
    });
    phaseRef.current = 'finished';
    return result;
  }

  async function confirmLeave() {
    const choice = await showDialog(LEAVE_DIALOG);
    if (choice === 'keep') await drafts.saveDraft(draftKey, { values: form.getValues(), initial });
    if (choice === 'discard') await finishEditing(() => drafts.discardDraft(draftKey));
    return Boolean(choice);
  }

  usePreventRemove(isChanged, async ({ data }) => {
    try {
      if (phaseRef.current === 'finished' || (await confirmLeave())) navigation.dispatch(data.action);
    } catch (error) {
      handleError(error, 'The draft was not changed');
    }
  });

  return async function submitForm(save, leave) {
    if (phaseRef.current !== 'editing') return;
    const result = await finishEditing(save);
    adapters.haptics.notifySuccess();
    leave(result);
  };
}

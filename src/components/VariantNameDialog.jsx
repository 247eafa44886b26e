import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { describeError, PlanLimitError } from '../domain/errors';
import { MAX_LENGTHS } from '../domain/limits';
import { usePlanGate } from '../hooks/usePlanGate';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FormTextField } from './FormTextField';

/**
 * Asks for the name of a new variant. A failure shows beside the field; a plan limit opens Upgrade and keeps the name.
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {(variantName: string) => Promise<unknown>} props.onSubmit
 * @param {() => void} props.onClose also called after onSubmit resolves
 */
export function VariantNameDialog({ isVisible, onSubmit, onClose }) {
  const { checkRestriction } = usePlanGate();
  const { control, formState, handleSubmit, reset, setError } = useForm({ defaultValues: { variantName: '' } });
  // formState.isSubmitting changes only with the next render, which a second tap can precede.
  const isSubmittingRef = useRef(false);

  function resetAndClose() {
    reset();
    onClose();
  }

  async function submitName({ variantName }) {
    try {
      await onSubmit(variantName);
      resetAndClose();
    } catch (error) {
      if (error instanceof PlanLimitError) {
        onClose();
        checkRestriction(error.reason);
      } else {
        setError('variantName', { message: describeError(error) });
      }
    }
  }

  async function submitOnce() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await handleSubmit(submitName)();
    isSubmittingRef.current = false;
  }

  return (
    <Dialog
      isVisible={isVisible}
      title="Name this variant"
      message="It gets its own sessions, so you can see which version does better."
      onClose={onClose}
      actions={
        <>
          <Button title="Create variant" isLoading={formState.isSubmitting} onPress={submitOnce} />
          <Button title="Cancel" variant="secondary" onPress={resetAndClose} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="variantName"
        label="Variant name"
        placeholder="Darker leader"
        maxLength={MAX_LENGTHS.variantName}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitOnce}
      />
    </Dialog>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useDialog } from '../../components/DialogProvider';
import { useServices } from '../../context/ServicesContext';
import { UPGRADE_REASONS } from '../../domain/plan';
import { hasChangedSavedComponent } from '../../domain/rigForm';
import { formatCount } from '../../domain/text';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useIsPremium } from '../../hooks/useStores';

const createChangedSetupDialog = (sessionCount, isPremium) => ({
  title: 'Change a rig you’ve fished?',
  message: `Its ${formatCount(sessionCount, 'session')} will count for the changed setup. A variant keeps the results apart.`,
  actions: [
    { label: 'Save changes', value: 'update' },
    { label: 'Save as variant', value: 'variant', variant: 'outline', icon: isPremium ? undefined : 'lock-closed' },
    { label: 'Keep editing', variant: 'text' },
  ],
});

/**
 * Saves the editor's content as the rig or as its variant, then shows Rig Detail.
 * @param {object} options
 * @param {{ rig: object, photos: object[] } | null} options.initial
 * @param {Function} options.submitForm the result of useFormDraft
 * @param {(issue: { path: string, message: string }) => void} options.onIssue receives a refused variant name
 * @returns {{ isSaving: boolean, saveRig: Function, variantDialogProps: object }} saveRig takes `{ rig, photos }`
 */
export function useRigSave({ initial, draftKey, submitForm, onIssue }) {
  const navigation = useNavigation();
  const { rigs } = useServices();
  const { showDialog } = useDialog();
  const { checkFeature } = usePlanGate();
  const handleError = useErrorHandler();
  const isPremium = useIsPremium();
  const [isSaving, setIsSaving] = useState(false);
  const [variantSource, setVariantSource] = useState(null);
  // A second tap can arrive before the render that disables the button, and would open a second dialog.
  const isHandlingTapRef = useRef(false);

  function showRigDetail(rigId) {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute.name === 'RigDetail' && previousRoute.params.rigId === rigId) navigation.goBack();
    else navigation.replace('RigDetail', { rigId });
  }

  async function chooseTarget(rig, stored) {
    const sessionCount = stored?.totals.sessionCount ?? 0;
    const changesResults = sessionCount > 0 && hasChangedSavedComponent(initial.rig.components, rig.components);
    return changesResults ? showDialog(createChangedSetupDialog(sessionCount, isPremium)) : 'update';
  }

  async function saveRig({ rig, photos }) {
    if (isHandlingTapRef.current) return;
    isHandlingTapRef.current = true;
    try {
      const stored = initial && (await rigs.getRig(rig.id));
      const target = await chooseTarget(rig, stored);
      if (target === 'variant' && checkFeature(UPGRADE_REASONS.variants)) setVariantSource({ rig, photos });
      if (target !== 'update') return;
      setIsSaving(true);
      const save = () => rigs.saveRig({ rig, photos, initial, draftKey });
      await submitForm(save, () => showRigDetail(rig.id));
    } catch (error) {
      setIsSaving(false);
      const variantNameIssue = error.issues?.find(({ path }) => path === 'variantName');
      if (variantNameIssue) onIssue(variantNameIssue);
      else await handleError(error, 'The rig was not saved');
    } finally {
      isHandlingTapRef.current = false;
    }
  }

  function saveVariant(variantName) {
    const request = { parentRigId: variantSource.rig.id, variantName, source: variantSource, draftKey };
    return submitForm(() => rigs.createVariant(request), showRigDetail);
  }

  return {
    isSaving,
    saveRig,
    variantDialogProps: {
      isVisible: variantSource !== null,
      onSubmit: saveVariant,
      onClose: () => setVariantSource(null),
    },
  };
}

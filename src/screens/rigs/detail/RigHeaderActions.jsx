import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDialog } from '../../../components/DialogProvider';
import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../components/ToastProvider';
import { VariantNameDialog } from '../../../components/VariantNameDialog';
import { useServices } from '../../../context/ServicesContext';
import { UPGRADE_REASONS } from '../../../domain/plan';
import { formatRigName } from '../../../domain/rigs';
import { usePlanGate } from '../../../hooks/usePlanGate';
import { useRigPdf } from '../../../hooks/useRigPdf';
import { useIsPremium } from '../../../hooks/useStores';
import { useRigDeletion } from './useRigDeletion';

/** The Edit button and the menu of Rig Detail. `RigDetailContent` documents `details`. */
export function RigHeaderActions({ details }) {
  const navigation = useNavigation();
  const { adapters, rigs } = useServices();
  const { showMenu } = useDialog();
  const { showToast } = useToast();
  const { checkFeature } = usePlanGate();
  const isPremium = useIsPremium();
  const { shareRigPdf, progressDialog } = useRigPdf();
  const confirmAndDeleteRig = useRigDeletion();
  const [isNamingVariant, setIsNamingVariant] = useState(false);
  const rigId = details.rig.id;
  const compareParameters = details.parent
    ? { leftRigId: details.parent.rig.id, rightRigId: rigId }
    : { leftRigId: rigId };

  const menuActions = [
    {
      label: 'Duplicate as variant',
      icon: 'git-branch-outline',
      feature: UPGRADE_REASONS.variants,
      run: () => setIsNamingVariant(true),
    },
    {
      label: 'Compare with…',
      icon: 'git-compare-outline',
      feature: UPGRADE_REASONS.compare,
      run: () => navigation.navigate('Compare', compareParameters),
    },
    { label: 'Share as PDF', icon: 'share-outline', feature: UPGRADE_REASONS.export, run: () => shareRigPdf(rigId) },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, run: () => confirmAndDeleteRig(details) },
  ];

  async function openMenu() {
    const action = await showMenu({
      title: formatRigName(details.rig),
      options: menuActions.map(({ feature, run, ...option }) => ({
        ...option,
        isLocked: Boolean(feature) && !isPremium,
        value: { feature, run },
      })),
    });
    if (action && (!action.feature || checkFeature(action.feature))) action.run();
  }

  async function createVariant(variantName) {
    const variantId = await rigs.createVariant({ parentRigId: rigId, variantName });
    adapters.haptics.notifySuccess();
    navigation.push('RigDetail', { rigId: variantId });
    showToast({ message: 'Variant created. Edit it to make your change.' });
  }

  return (
    <>
      <IconButton icon="create-outline" label="Edit" onPress={() => navigation.navigate('RigEditor', { rigId })} />
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={openMenu} />
      <VariantNameDialog
        isVisible={isNamingVariant}
        onSubmit={createVariant}
        onClose={() => setIsNamingVariant(false)}
      />
      {progressDialog}
    </>
  );
}

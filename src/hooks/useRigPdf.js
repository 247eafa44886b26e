import { useServices } from '../context/ServicesContext';
import { UPGRADE_REASONS } from '../domain/plan';
import { useFileSharing } from './useFileSharing';
import { usePlanGate } from './usePlanGate';

export const PDF_TASK_TITLES = { title: 'Creating your PDF', errorTitle: 'Couldn’t create the PDF' };

/** Returns `shareRigPdf(rigId)`, which opens Upgrade on the free plan, and the `progressDialog` that the screen renders. */
export function useRigPdf() {
  const services = useServices();
  const { checkFeature } = usePlanGate();
  const { createAndShare, progressDialog } = useFileSharing();

  async function shareRigPdf(rigId) {
    if (!checkFeature(UPGRADE_REASONS.export)) return;
    await createAndShare(PDF_TASK_TITLES, (options) => services.exports.createRigPdf(rigId, options));
  }

  return { shareRigPdf, progressDialog };
}

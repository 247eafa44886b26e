import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { FileActionCard } from '../../components/FileActionCard';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { UPGRADE_REASONS } from '../../domain/plan';
import { formatCount } from '../../domain/text';
import { useFileSharing } from '../../hooks/useFileSharing';
import { usePlanGate } from '../../hooks/usePlanGate';
import { PDF_TASK_TITLES } from '../../hooks/useRigPdf';
import { useIsPremium } from '../../hooks/useStores';
import { countVolumes } from '../../services/export/pdfExport';

const CSV_TASK_TITLES = { title: 'Creating your CSV files', errorTitle: 'Couldn’t create the CSV files' };

/**
 * The two export formats, locked on the free plan.
 * @param {{ usage: { rigCount: number, sessionCount: number } }} props
 */
export function ExportChoices({ usage: { rigCount, sessionCount } }) {
  const navigation = useNavigation();
  const services = useServices();
  const isPremium = useIsPremium();
  const { checkFeature } = usePlanGate();
  const { createAndShare, progressDialog } = useFileSharing();
  const volumeCount = countVolumes(rigCount);
  const buttonIcon = isPremium ? 'share-outline' : 'lock-closed';

  const checkPlan = () => checkFeature(UPGRADE_REASONS.export);
  const exportPdf = () => checkPlan() && createAndShare(PDF_TASK_TITLES, services.exports.createNotebookPdf);
  const exportCsv = () => checkPlan() && createAndShare(CSV_TASK_TITLES, services.exports.createCsvFiles);

  return (
    <ScrollContent>
      {!isPremium && (
        <Notice
          icon="lock-closed"
          title="Export is part of Premium"
          message="Print your rigs for the tackle box, and take your results to a spreadsheet."
          actionLabel="See Premium"
          onAction={checkPlan}
        />
      )}
      <FileActionCard
        icon="document-text-outline"
        title="Rig pages"
        subtitle={`PDF · ${formatCount(rigCount, 'page')}${volumeCount > 1 ? ` in ${volumeCount} files` : ''}`}
        description="One page for each rig, with its diagram, photos, notes and results. Print it for your tackle box."
      >
        <Button title="Export PDF" icon={buttonIcon} onPress={exportPdf} />
      </FileActionCard>
      <FileActionCard
        icon="grid-outline"
        title="Spreadsheets"
        subtitle={`CSV · ${formatCount(rigCount, 'rig')} · ${formatCount(sessionCount, 'session')}`}
        description="One file of rigs and one of sessions, with every field. They open in Excel, Numbers and Google Sheets."
      >
        <Button title="Export CSV" icon={buttonIcon} variant="outline" onPress={exportCsv} />
      </FileActionCard>
      <Notice
        message="Exports include your place labels, so check before you share them. To move your notebook to another phone, make a backup, which is free."
        actionLabel="Back up instead"
        onAction={() => navigation.navigate('Backup')}
      />
      {progressDialog}
    </ScrollContent>
  );
}

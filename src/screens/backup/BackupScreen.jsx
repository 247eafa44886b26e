import { Button } from '../../components/Button';
import { FileActionCard } from '../../components/FileActionCard';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { formatRecordCounts } from '../../domain/recordCounts';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';
import { RestorePreview } from './RestorePreview';
import { RestoreResultNotice } from './RestoreResultNotice';
import { useRestore } from './useRestore';

const BACKUP_TASK_TITLES = { title: 'Creating your backup', errorTitle: 'Couldn’t create the backup' };

/** Creates a backup file, and restores one after a preview. */
export function BackupScreen({ navigation }) {
  const { backup } = useServices();
  const query = useNotebookQuery(['backupCounts'], () => backup.getCounts());
  const { createAndShare, runTask, progressDialog } = useFileSharing();
  const { preview, result, isPicking, pickBackup, restoreBackup, closePreview } = useRestore(runTask);
  const counts = query.data;

  const shareBackup = () =>
    createAndShare(BACKUP_TASK_TITLES, async (options) => {
      const { uri, missingPhotoCount } = await backup.createBackup(options);
      return { uris: [uri], mimeType: 'application/zip', missingPhotoCount };
    });

  if (preview) {
    return (
      <>
        <RestorePreview preview={preview} onRestore={restoreBackup} onClose={closePreview} />
        {progressDialog}
      </>
    );
  }
  return (
    <Screen title="Backup" onBack={navigation.goBack}>
      {counts ? (
        <ScrollContent>
          {result && <RestoreResultNotice result={result} />}
          <FileActionCard
            icon="archive-outline"
            title="Back up"
            subtitle={formatRecordCounts(counts) || 'Nothing to back up yet'}
            description="Save your whole notebook as one file. Keep it somewhere other than this phone, such as a cloud drive or a computer."
          >
            <Button
              title="Create backup"
              icon="share-outline"
              isDisabled={counts.rig === 0 || isPicking}
              onPress={shareBackup}
            />
          </FileActionCard>
          <FileActionCard
            icon="arrow-undo-outline"
            title="Restore"
            subtitle="From a Retie backup file"
            description="You see what the backup holds first. Restoring adds to this notebook and keeps your newer entries."
          >
            <Button
              title="Choose backup file"
              icon="folder-open-outline"
              variant="outline"
              isLoading={isPicking}
              onPress={pickBackup}
            />
          </FileActionCard>
          <Notice message="Anyone who has the file can read your notes and place labels. It holds no sign-in or subscription details." />
        </ScrollContent>
      ) : (
        <QueryState query={query} subject="your notebook" />
      )}
      {progressDialog}
    </Screen>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatInteger } from '../../domain/text';
import { RejectedRecordsCard } from './RejectedRecordsCard';
import { SyncAccountCard } from './SyncAccountCard';
import { SyncActionBar } from './SyncActionBar';
import { SyncHeading } from './SyncHeading';
import { SyncProgress } from './SyncProgress';
import { useSyncStatus } from './useSyncStatus';

/** The sync status with its next step, the records that the server rejected, and the cloud account. */
export function SyncScreen({ navigation }) {
  const { status, email, progress, pendingCount, rejectedCount, lastSyncText, description } = useSyncStatus();
  const { icon, color, title, message, action } = description;
  useAnnouncement(useIsFocused() ? title : null);

  return (
    <Screen
      title="Cloud sync"
      onBack={navigation.goBack}
      footer={action && <SyncActionBar action={action} isSyncing={status === 'syncing'} />}
    >
      <ScrollContent>
        <Card>
          <SyncHeading icon={icon} color={color} title={title}>
            {message}
          </SyncHeading>
          {progress && <SyncProgress progress={progress} />}
        </Card>
        {rejectedCount > 0 && <RejectedRecordsCard rejectedCount={rejectedCount} />}
        {email !== null && (
          <>
            <Card isPadded={false}>
              <ListRow icon="time-outline" title="Last sync" value={lastSyncText ?? 'Not yet'} />
              <Divider />
              <ListRow icon="arrow-up-circle-outline" title="Pending changes" value={formatInteger(pendingCount)} />
            </Card>
            <SyncAccountCard email={email} unsyncedCount={pendingCount + rejectedCount} />
          </>
        )}
        {email === null && status === 'off' && (
          <Card isPadded={false}>
            <ListRow
              icon="person-circle-outline"
              title="Synced before?"
              subtitle="Sign in to reach or delete your cloud account."
              hasChevron
              onPress={() => navigation.navigate('SyncEmail')}
            />
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}

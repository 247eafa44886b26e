import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow';
import { Icon } from '../../components/Icon';
import { useIsPremium } from '../../hooks/useStores';
import { RowGroup } from '../settings/RowGroup';
import { formatChangeCount } from './describeSyncStatus';
import { useSyncStatus } from './useSyncStatus';
import { useSyncToggle } from './useSyncToggle';

/** The sync section of Settings: the toggle, and the status as a row that opens Sync. */
export function SyncSettingsCard() {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const setSyncEnabled = useSyncToggle();
  const { enabled, email, pendingCount, lastSyncText, description } = useSyncStatus();
  const detailLines = [
    pendingCount > 0 && `${formatChangeCount(pendingCount)} pending`,
    lastSyncText && `Last sync: ${lastSyncText}`,
  ];

  return (
    <RowGroup title="Sync">
      <ListRow
        icon="sync-outline"
        title="Cloud sync"
        subtitle={email ?? (isPremium ? 'One notebook on all your phones' : 'Part of Premium')}
        isLocked={!isPremium && !enabled}
        switchValue={enabled}
        onSwitchChange={setSyncEnabled}
      />
      <ListRow
        leading={<Icon name={description.icon} size={22} color={description.color} />}
        title={description.title}
        subtitle={detailLines.filter(Boolean).join('\n')}
        hasChevron
        onPress={() => navigation.navigate('Sync')}
      />
    </RowGroup>
  );
}

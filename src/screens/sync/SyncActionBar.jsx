import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { useServices } from '../../context/ServicesContext';
import { UPGRADE_REASONS } from '../../domain/plan';
import { SyncQuestionDialog } from './SyncQuestionDialog';
import { useSyncToggle } from './useSyncToggle';

/**
 * The main action of the Sync screen.
 * @param {{ action: import('./describeSyncStatus').StatusDescription['action'], isSyncing: boolean }} props
 */
export function SyncActionBar({ action, isSyncing }) {
  const navigation = useNavigation();
  const { sync } = useServices();
  const setSyncEnabled = useSyncToggle();
  const [isQuestionOpen, setIsQuestionOpen] = useState(false);

  const buttonPropsByAction = {
    enable: { title: 'Turn on sync', onPress: () => setSyncEnabled(true) },
    sync: { title: 'Sync now', icon: 'sync-outline', isLoading: isSyncing, onPress: () => sync.syncNow() },
    signIn: { title: 'Sign in again', onPress: () => navigation.navigate('SyncEmail') },
    renew: { title: 'Renew Premium', onPress: () => navigation.navigate('Upgrade', { reason: UPGRADE_REASONS.sync }) },
    answer: { title: 'Decide now', onPress: () => setIsQuestionOpen(true) },
  };

  return (
    <>
      <BottomBar>
        <Button {...buttonPropsByAction[action]} />
      </BottomBar>
      {isQuestionOpen && <SyncQuestionDialog onClose={() => setIsQuestionOpen(false)} />}
    </>
  );
}

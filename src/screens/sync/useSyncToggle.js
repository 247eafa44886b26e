import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../context/ServicesContext';
import { UPGRADE_REASONS } from '../../domain/plan';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { usePlanGate } from '../../hooks/usePlanGate';

/** Returns setSyncEnabled(isEnabled). Turning sync on opens Upgrade on the free plan, and the sign-in when signed out. */
export function useSyncToggle() {
  const navigation = useNavigation();
  const { stores, sync } = useServices();
  const { checkFeature } = usePlanGate();
  const handleError = useErrorHandler();

  return function setSyncEnabled(isEnabled) {
    if (isEnabled && !checkFeature(UPGRADE_REASONS.sync)) return;
    if (isEnabled && stores.sync.getState().email === null) navigation.navigate('SyncEmail');
    else sync.setEnabled(isEnabled).catch((error) => handleError(error, 'Sync was not changed'));
  };
}

import { useServices } from '../../context/ServicesContext';
import { getLocalTime } from '../../domain/sessionTime';
import { useLocalTimeFormat } from '../../hooks/useLocalTimeFormat';
import { useAppStore, useIsPremium } from '../../hooks/useStores';
import { describeSyncStatus } from './describeSyncStatus';

/** Returns the sync state, with its `description` and `lastSyncText` ("Today, 6:40 AM", or null before the first sync). */
export function useSyncStatus() {
  const { clock } = useServices().adapters;
  const { formatDayAndTime } = useLocalTimeFormat();
  const isPremium = useIsPremium();
  const state = useAppStore('sync');

  const formatTime = (time) =>
    formatDayAndTime(getLocalTime({ startedAt: time, utcOffsetMinutes: clock.getUtcOffsetMinutes(time) }));

  return {
    ...state,
    description: describeSyncStatus(state, isPremium),
    lastSyncText: state.lastSyncAt === null ? null : formatTime(state.lastSyncAt),
  };
}

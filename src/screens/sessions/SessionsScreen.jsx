import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Chip } from '../../components/Chip';
import { FloatingButton } from '../../components/FloatingButton';
import { QueryState } from '../../components/QueryState';
import { RigPickerSheet } from '../../components/RigPickerSheet';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { formatRigName } from '../../domain/rigs';
import { useNotebookPages } from '../../hooks/useNotebookQuery';
import { MonthlyChart } from './MonthlyChart';
import { NoSessionsState } from './NoSessionsState';
import { SessionDraftCard } from './SessionDraftCard';
import { SessionList } from './SessionList';
import { useLiveRig } from './useLiveRig';

const ALL_RIGS_LABEL = 'All rigs';
/** The share of the window's width that leaves room for the title at its largest text size. */
const MAX_FILTER_WIDTH_RATIO = 0.4;

/** The Sessions tab: drafts, the last 12 months, and every session by month. */
export function SessionsScreen({ navigation }) {
  const { sessionList } = useServices();
  const { width: windowWidth } = useWindowDimensions();
  const [selectedRigId, setSelectedRigId] = useState(null);
  const [openSheet, setOpenSheet] = useState(null);
  const selectedRig = useLiveRig(selectedRigId);
  // The filter ends when its rig is deleted.
  const rigId = selectedRig === null ? null : selectedRigId;
  const pages = useNotebookPages(['sessions', rigId], (cursor) => sessionList.listSessions({ rigId, cursor }));
  const hasSessions = pages.items.length > 0;
  const filterLabel = selectedRig ? formatRigName(selectedRig) : ALL_RIGS_LABEL;

  const closeSheet = () => setOpenSheet(null);
  const selectFilter = (rig) => setSelectedRigId(rig?.id ?? null);
  const openSessionLog = (rig) => navigation.navigate('SessionLog', { rigId: rig.id });
  const addSession = () => (selectedRig ? openSessionLog(selectedRig) : setOpenSheet('add'));

  function renderContent() {
    if (pages.isPending || pages.error) return <QueryState query={pages} subject="your sessions" />;
    if (!hasSessions) return <NoSessionsState rigId={rigId} onAdd={addSession} onShowAll={() => selectFilter(null)} />;
    const header = (
      <>
        <SessionDraftCard rigId={rigId} />
        <MonthlyChart rigId={rigId} />
      </>
    );
    return (
      <>
        <SessionList key={rigId} pages={pages} header={header} hasFloatingButton />
        <FloatingButton label="Add session" onPress={addSession} />
      </>
    );
  }

  return (
    <Screen
      title="Sessions"
      actions={
        (hasSessions || rigId) && (
          <Chip
            label={filterLabel}
            aria-label={`Filter by rig, ${filterLabel}`}
            trailingIcon="chevron-down"
            onPress={() => setOpenSheet('filter')}
            style={{ maxWidth: windowWidth * MAX_FILTER_WIDTH_RATIO }}
          />
        )
      }
    >
      {renderContent()}
      <RigPickerSheet
        isVisible={openSheet === 'filter'}
        title="Show sessions of"
        allRigsLabel={ALL_RIGS_LABEL}
        selectedRigId={rigId}
        onSelect={selectFilter}
        onClose={closeSheet}
      />
      <RigPickerSheet
        isVisible={openSheet === 'add'}
        title="Which rig did you fish?"
        onSelect={openSessionLog}
        onClose={closeSheet}
      />
    </Screen>
  );
}

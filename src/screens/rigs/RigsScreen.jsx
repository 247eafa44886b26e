import { FloatingButton } from '../../components/FloatingButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';
import { usePlanGate } from '../../hooks/usePlanGate';
import { EmptyNotebook } from './list/EmptyNotebook';
import { RigList } from './list/RigList';
import { RigSortButton } from './list/RigSortButton';
import { useRigFilters } from './list/useRigFilters';

/** The Rigs tab: every rig as a card, with search, filters and sorting. */
export function RigsScreen({ navigation }) {
  const { rigList } = useServices();
  const { checkCapacity } = usePlanGate();
  const optionsQuery = useNotebookQuery(['rigFilterOptions'], () => rigList.getFilterOptions());
  const options = optionsQuery.data;
  const filterState = useRigFilters(options);

  async function openNewRig() {
    if (await checkCapacity({ rigCount: 1 })) navigation.navigate('RigEditor', {});
  }

  if (!options) {
    return (
      <Screen title="Rigs">
        <QueryState query={optionsQuery} subject="your rigs" />
      </Screen>
    );
  }
  if (options.rigCount === 0) {
    return (
      <Screen title="Rigs">
        <EmptyNotebook onCreateRig={openNewRig} onOpenTemplates={() => navigation.navigate('Templates')} />
      </Screen>
    );
  }
  return (
    <Screen title="Rigs" actions={<RigSortButton />}>
      <RigList options={options} filterState={filterState} />
      {filterState.matchCount !== 0 && <FloatingButton label="Add rig" onPress={openNewRig} />}
    </Screen>
  );
}

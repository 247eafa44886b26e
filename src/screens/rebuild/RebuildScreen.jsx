import { DeletedRecordState } from '../../components/DeletedRecordState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';
import { RebuildChecklist } from './RebuildChecklist';

/** The checklist for tying a rig again. Route parameters: `{ rigId }`. */
export function RebuildScreen({ navigation, route }) {
  const { rigId } = route.params;
  const { adapters, checklists } = useServices();
  const query = useNotebookQuery(['checklist', rigId], () => checklists.getChecklist(rigId));
  adapters.useKeepAwake();

  if (query.data) return <RebuildChecklist checklist={query.data} />;
  return (
    <Screen title="Rebuild" onBack={navigation.goBack}>
      {query.data === null ? <DeletedRecordState subject="rig" /> : <QueryState query={query} subject="this rig" />}
    </Screen>
  );
}

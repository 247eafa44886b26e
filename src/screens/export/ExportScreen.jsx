import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';
import { ExportChoices } from './ExportChoices';

/** Exports the notebook as a PDF or as CSV files. */
export function ExportScreen({ navigation }) {
  const { rigs } = useServices();
  const query = useNotebookQuery(['exportUsage'], () => rigs.getUsage());

  function renderContent() {
    if (!query.data) return <QueryState query={query} subject="your notebook" />;
    if (query.data.rigCount > 0) return <ExportChoices usage={query.data} />;
    return (
      <EmptyState
        icon="document-text-outline"
        title="Nothing to export yet"
        message="Save a rig, and you can print its page or open your notebook in a spreadsheet."
        actions={<Button title="Create your first rig" icon="add" onPress={() => navigation.navigate('RigEditor')} />}
      />
    );
  }

  return (
    <Screen title="Export" onBack={navigation.goBack}>
      {renderContent()}
    </Screen>
  );
}

import { Screen } from '../../components/Screen';

export function DeleteAllDataScreen() {
  return <Screen title="DeleteAllData" />;
}

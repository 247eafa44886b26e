import { Screen } from '../../components/Screen';

export function RigEditorScreen() {
  return <Screen title="RigEditor" />;
}

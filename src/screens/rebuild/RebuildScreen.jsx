import { Screen } from '../../components/Screen';

export function RebuildScreen() {
  return <Screen title="Rebuild" />;
}

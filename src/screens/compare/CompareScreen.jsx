import { Screen } from '../../components/Screen';

export function CompareScreen() {
  return <Screen title="Compare" />;
}

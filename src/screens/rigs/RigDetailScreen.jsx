import { Screen } from '../../components/Screen';

export function RigDetailScreen() {
  return <Screen title="RigDetail" />;
}

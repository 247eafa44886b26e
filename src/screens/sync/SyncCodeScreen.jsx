import { Screen } from '../../components/Screen';

export function SyncCodeScreen() {
  return <Screen title="SyncCode" />;
}

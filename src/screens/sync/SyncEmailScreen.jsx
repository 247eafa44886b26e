import { Screen } from '../../components/Screen';

export function SyncEmailScreen() {
  return <Screen title="SyncEmail" />;
}

import { Screen } from '../../components/Screen';

export function SessionLogScreen() {
  return <Screen title="SessionLog" />;
}

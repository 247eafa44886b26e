import { Screen } from '../../components/Screen';

export function PatternSessionsScreen() {
  return <Screen title="PatternSessions" />;
}

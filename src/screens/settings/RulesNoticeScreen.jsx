import { Screen } from '../../components/Screen';

export function RulesNoticeScreen() {
  return <Screen title="RulesNotice" />;
}

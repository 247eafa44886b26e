import { Screen } from '../../components/Screen';

export function UpgradeScreen() {
  return <Screen title="Upgrade" />;
}

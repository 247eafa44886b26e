import { Screen } from '../../components/Screen';

export function RigsScreen() {
  return <Screen title="Rigs" />;
}

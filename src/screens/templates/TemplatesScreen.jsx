import { Screen } from '../../components/Screen';

export function TemplatesScreen() {
  return <Screen title="Templates" />;
}

import { Screen } from '../../components/Screen';

export function RecentlyDeletedScreen() {
  return <Screen title="RecentlyDeleted" />;
}

import { Screen } from '../../components/Screen';
import { DeletedItemList } from './DeletedItemList';

/** The rigs and sessions that can still be restored. */
export function RecentlyDeletedScreen({ navigation }) {
  return (
    <Screen title="Recently deleted" onBack={navigation.goBack}>
      <DeletedItemList />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useDialog } from '../components/DialogProvider';
import { describeError, PlanLimitError } from '../domain/errors';

/** Returns handleError(error, title): it opens Upgrade for a plan limit, and explains any other failure in a dialog. */
export function useErrorHandler() {
  const navigation = useNavigation();
  const { showDialog } = useDialog();

  return async function handleError(error, title) {
    if (error instanceof PlanLimitError) {
      navigation.navigate('Upgrade', { reason: error.reason });
      return;
    }
    await showDialog({ title, message: describeError(error), actions: [{ label: 'OK', value: true }] });
  };
}

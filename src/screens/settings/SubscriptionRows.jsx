import { useMutation } from '@tanstack/react-query';
import { useDialog } from '../../components/DialogProvider';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { getErrorNotice, RESTORE_NOTICES } from '../upgrade/storeNotices';
import { RowGroup } from './RowGroup';

/** Restore purchase and Manage subscription. Both show on the free plan too: a failed renewal is repaired in the store. */
export function SubscriptionRows() {
  const { billing } = useServices();
  const { showDialog } = useDialog();
  // The mutation callbacks discard the dialog's promise, so that a mutation does not stay pending while it is open.
  const showNotice = ({ title, message }) =>
    void showDialog({ title, message, actions: [{ label: 'OK', value: true }] });
  const showError = (error) => showNotice(getErrorNotice(error));
  const restoration = useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: (status) => showNotice(RESTORE_NOTICES[status]),
    onError: showError,
  });

  return (
    <RowGroup title="Subscription">
      <ListRow
        icon="refresh-outline"
        title="Restore purchase"
        value={restoration.isPending ? 'Checking…' : undefined}
        isDisabled={restoration.isPending}
        onPress={() => restoration.mutate()}
      />
      <ListRow
        icon="card-outline"
        title="Manage subscription"
        hasChevron
        onPress={() => billing.openSubscriptionManagement().catch(showError)}
      />
    </RowGroup>
  );
}

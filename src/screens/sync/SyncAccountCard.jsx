import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { useDialog } from '../../components/DialogProvider';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { RowGroup } from '../settings/RowGroup';
import { formatChangeCount } from './describeSyncStatus';

const CANCEL_ACTION = { label: 'Cancel', value: false };

const createSignOutDialog = (unsyncedCount) => ({
  title: 'Sign out of sync?',
  message:
    'Your notebook stays on this phone, and your cloud copy is kept.' +
    (unsyncedCount > 0 ? ` The cloud copy lacks ${formatChangeCount(unsyncedCount)} from this phone.` : ''),
  actions: [{ label: 'Sign out of sync', value: true }, CANCEL_ACTION],
});

const createDeletionDialog = (email) => ({
  title: 'Delete your cloud account?',
  message:
    `This deletes the cloud copy of ${email} for good and signs out all your phones. The notebook on this phone stays.` +
    '\n\nIt does not cancel Premium: your subscription continues until you cancel it in the store.',
  actions: [{ label: 'Delete for good', value: true, variant: 'danger' }, CANCEL_ACTION],
});

const EXPIRED_SIGN_IN_DIALOG = {
  title: 'Your cloud account was not deleted',
  message: 'Your sign-in has expired. Sign in again, then delete the account.',
  actions: [{ label: 'Sign in', value: true }, CANCEL_ACTION],
};

/**
 * The signed-in address, Sign out and Delete cloud account. None of them needs Premium.
 * @param {{ email: string, unsyncedCount: number }} props
 */
export function SyncAccountCard({ email, unsyncedCount }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { stores, sync } = useServices();
  const { showDialog } = useDialog();
  const { showToast } = useToast();
  const handleError = useErrorHandler();

  async function handleDeletionError(error) {
    if (stores.sync.getState().status !== 'signInRequired') await handleError(error, EXPIRED_SIGN_IN_DIALOG.title);
    else if (await showDialog(EXPIRED_SIGN_IN_DIALOG)) navigation.navigate('SyncEmail');
  }

  const deletion = useMutation({
    mutationFn: () => sync.deleteCloudAccount(),
    onSuccess: () => showToast({ message: 'Cloud account deleted' }),
    onError: (error) => void handleDeletionError(error),
  });

  async function confirmSignOut() {
    if (!(await showDialog(createSignOutDialog(unsyncedCount)))) return;
    await sync.signOut().catch((error) => handleError(error, 'You were not signed out'));
  }

  async function confirmDeletion() {
    if (await showDialog(createDeletionDialog(email))) deletion.mutate();
  }

  return (
    <RowGroup title="Cloud account">
      <ListRow icon="person-circle-outline" title="Email address" subtitle={email} />
      <ListRow icon="log-out-outline" title="Sign out" isDisabled={deletion.isPending} onPress={confirmSignOut} />
      <ListRow
        icon="trash-outline"
        title="Delete cloud account"
        isDestructive
        isDisabled={deletion.isPending}
        trailing={deletion.isPending && <ActivityIndicator aria-hidden color={colors.danger} />}
        onPress={confirmDeletion}
      />
    </RowGroup>
  );
}

import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormContent } from '../../components/FormContent';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { formatCount, normalizeText } from '../../domain/text';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';
import { useAppStore } from '../../hooks/useStores';
import { deleteAllData } from '../../services/deleteAllData';

const CONFIRMATION_WORD = 'DELETE';

function describeRecords(usage) {
  if (!usage) return 'your rigs and sessions';
  return `${formatCount(usage.rigCount, 'rig')} and ${formatCount(usage.sessionCount, 'session')}`;
}

/** Erases the notebook after a typed confirmation. */
export function DeleteAllDataScreen({ navigation }) {
  const services = useServices();
  const { showToast } = useToast();
  const handleError = useErrorHandler();
  const email = useAppStore('sync', (sync) => sync.email);
  const { data: usage } = useNotebookQuery(['usage'], () => services.rigs.getUsage());
  const [confirmationText, setConfirmationText] = useState('');
  const [isCloudCopySelected, setIsCloudCopySelected] = useState(false);
  const isConfirmed = normalizeText(confirmationText) === normalizeText(CONFIRMATION_WORD);

  const deletion = useMutation({
    mutationFn: () => deleteAllData(services, { includesCloudCopy: Boolean(email) && isCloudCopySelected }),
    onSuccess: () => showToast({ message: 'All data deleted' }),
    onError: (error) => void handleError(error, 'Couldn’t delete your data'),
  });

  // An entry that the angler made during a slow cloud request would be erased too.
  usePreventRemove(deletion.isPending, () => {});
  useEffect(() => {
    if (deletion.isSuccess) navigation.popTo('Tabs');
  }, [deletion.isSuccess, navigation]);

  const footer = (
    <BottomBar>
      <Button
        title="Delete everything"
        icon="trash-outline"
        variant="danger"
        isDisabled={!isConfirmed}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </BottomBar>
  );

  return (
    <Screen title="Delete all data" onBack={navigation.goBack} footer={footer}>
      <FormContent>
        <Notice
          tone="warning"
          title="This can’t be undone"
          message={`It erases ${describeRecords(usage)} from this phone, with all photos, drafts and Recently deleted. Your plan and settings stay.`}
          actionLabel="Make a backup first"
          onAction={() => navigation.navigate('Backup')}
        />
        {email ? (
          <Card isPadded={false}>
            <ListRow
              icon="cloud-outline"
              title="Also delete the cloud copy"
              subtitle={
                isCloudCopySelected
                  ? `The sync account of ${email} is deleted for good. Other phones keep their own copy.`
                  : `This phone signs out. The cloud copy for ${email} stays.`
              }
              switchValue={isCloudCopySelected}
              isDisabled={deletion.isPending}
              onSwitchChange={setIsCloudCopySelected}
            />
          </Card>
        ) : null}
        <Card>
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={confirmationText}
            onChangeText={setConfirmationText}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </Card>
        <AppText variant="small" color="textSecondary" align="center">
          Deleting your data does not cancel a subscription.
        </AppText>
      </FormContent>
    </Screen>
  );
}

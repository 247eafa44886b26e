import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormContent } from '../../components/FormContent';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { describeError } from '../../domain/errors';
import { SIGN_IN_CODE_LENGTH } from '../../domain/signIn';
import { parseCodeEdit } from '../../domain/signInForms';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { SyncHeading } from './SyncHeading';

const EMPTY_FIELD = { digits: '', error: null };

/** The second step of signing in. A complete code is submitted at once. Route params: `{ email }`. */
export function SyncCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const { adapters, sync } = useServices();
  const { showToast } = useToast();
  const [field, setField] = useState(EMPTY_FIELD);
  const verification = useMutation({ mutationFn: (code) => sync.verifyCode(email, code) });

  const showError = (error) => setField(({ digits }) => ({ digits, error: describeError(error) }));

  function openSyncScreen() {
    adapters.haptics.notifySuccess();
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [tabsRoute, { name: 'Sync' }] });
  }

  function submitCode(digits) {
    setField({ digits, error: null });
    verification.mutate(digits, { onSuccess: openSyncScreen, onError: showError });
  }

  function handleChangeText(text) {
    // A code works once, so a second request would fail although the first one signs in.
    if (verification.isPending) return;
    const editedField = parseCodeEdit(field.digits, text);
    if (editedField.digits.length === SIGN_IN_CODE_LENGTH && !editedField.error) submitCode(editedField.digits);
    else setField(editedField);
  }

  function confirmResend() {
    setField(EMPTY_FIELD);
    showToast({ message: 'New code sent. Use the latest email.' });
  }

  return (
    <Screen
      title="Enter your code"
      onBack={navigation.goBack}
      footer={
        <BottomBar>
          <Button title="Sign in" isLoading={verification.isPending} onPress={() => submitCode(field.digits)} />
        </BottomBar>
      }
    >
      <FormContent>
        <SyncHeading icon="mail-unread-outline" title="Check your email">
          We sent a code to <AppText weight="semiBold">{email}</AppText>. If it doesn’t arrive, look in spam.
        </SyncHeading>
        <Card>
          <CodeField {...field} onChangeText={handleChangeText} />
        </Card>
        <View>
          <ResendCodeButton email={email} onSuccess={confirmResend} onError={showError} />
          <Button title="Change email address" variant="text" onPress={navigation.goBack} />
        </View>
      </FormContent>
    </Screen>
  );
}

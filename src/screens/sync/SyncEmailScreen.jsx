import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormContent } from '../../components/FormContent';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { describeError } from '../../domain/errors';
import { SIGN_IN_CODE_LENGTH } from '../../domain/signIn';
import { parseEmailForm } from '../../domain/signInForms';
import { createFormResolver } from '../../hooks/createFormResolver';
import { SyncHeading } from './SyncHeading';

const resolver = createFormResolver(parseEmailForm);

/** The first step of signing in: asks for the address, and sends the code to it. */
export function SyncEmailScreen({ navigation }) {
  const { stores, sync } = useServices();
  const { control, handleSubmit, setError } = useForm({
    resolver,
    defaultValues: { email: stores.sync.getState().email ?? '' },
  });
  const codeRequest = useMutation({ mutationFn: (email) => sync.requestCode(email) });

  const submitEmail = handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, {
      onSuccess: () => navigation.navigate('SyncCode', { email }),
      onError: (error) => setError('email', { message: describeError(error) }, { shouldFocus: true }),
    });
  });

  return (
    <Screen
      title="Sign in to sync"
      onBack={navigation.goBack}
      footer={
        <BottomBar>
          <Button title="Send code" isLoading={codeRequest.isPending} onPress={submitEmail} />
        </BottomBar>
      }
    >
      <FormContent>
        <SyncHeading icon="cloud-upload-outline" title="One notebook, every phone">
          We email you a {SIGN_IN_CODE_LENGTH}-digit code. There is no password to remember.
        </SyncHeading>
        <Card>
          <FormTextField
            control={control}
            name="email"
            label="Email address"
            icon="mail-outline"
            placeholder="name@example.com"
            hint="Use the same address on each phone."
            autoFocus
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="send"
            onSubmitEditing={submitEmail}
          />
        </Card>
        <Notice
          icon="lock-closed-outline"
          message="Your notebook stays private. Your address is used only to sign you in."
        />
      </FormContent>
    </Screen>
  );
}

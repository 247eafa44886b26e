import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { useServices } from '../../../context/ServicesContext';
import { ValidationError } from '../../../domain/errors';
import { getSessionDraftKey } from '../../../domain/sessionDrafts';
import { useErrorHandler } from '../../../hooks/useErrorHandler';
import { useFormDraft } from '../../../hooks/useFormDraft';

/**
 * Keeps the draft of a session form, and saves the session.
 * @param {object} props
 * @param {object} props.form The result of useForm.
 * @param {{ values: object, initial: object | null, isResumed: boolean }} props.source
 * @param {(fieldNames: string[]) => void} props.onInvalid
 */
export function SaveSessionBar({ form, source: { values, initial, isResumed }, onInvalid }) {
  const navigation = useNavigation();
  const { sessions } = useServices();
  const handleError = useErrorHandler();
  const draftKey = getSessionDraftKey(values.id);
  const submitForm = useFormDraft({ form, draftKey, initial, isResumed });

  async function saveSession({ session }) {
    try {
      await submitForm(
        () => sessions.saveSession({ session, initialSession: initial, draftKey }),
        () => navigation.goBack(),
      );
    } catch (error) {
      if (error instanceof ValidationError) showIssues(error.issues);
      else handleError(error, 'The session was not saved');
    }
  }

  function showIssues(issues) {
    issues.forEach(({ path, message }) => form.setError(path, { message }));
    onInvalid(issues.map(({ path }) => path));
  }

  function handlePress() {
    Keyboard.dismiss();
    return form.handleSubmit(saveSession, (errors) => onInvalid(Object.keys(errors)))();
  }

  return (
    <BottomBar>
      <Button title="Save session" icon="checkmark" onPress={handlePress} />
    </BottomBar>
  );
}

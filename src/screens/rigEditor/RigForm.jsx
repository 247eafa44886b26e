import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { FormContent } from '../../components/FormContent';
import { Screen } from '../../components/Screen';
import { VariantNameDialog } from '../../components/VariantNameDialog';
import { getRigDraftKey, parseRigValues } from '../../domain/rigForm';
import { createFormResolver } from '../../hooks/createFormResolver';
import { useFormDraft } from '../../hooks/useFormDraft';
import { RigFormNotices } from './RigFormNotices';
import { RigFormSections } from './RigFormSections';
import { useExpandedGroups } from './useExpandedGroups';
import { useRigSave } from './useRigSave';
import { useTemplateParameter } from './useTemplateParameter';

const NO_COMPONENTS = [];

/**
 * The Rig Editor once its values have loaded.
 * @param {object} props
 * @param {object} props.values the result of createRigValues, or of a draft
 * @param {{ rig: object, photos: object[] } | null} props.initial the stored rig that the form edits
 * @param {boolean} props.isResumed whether values came from a draft
 * @param {() => void} props.onDiscardDraft
 */
export function RigForm({ values, initial, isResumed, onDiscardDraft }) {
  const navigation = useNavigation();
  const savedComponents = initial?.rig.components ?? NO_COMPONENTS;
  const parseValues = (formValues) => parseRigValues(formValues, savedComponents);
  const form = useForm({ defaultValues: values, resolver: createFormResolver(parseValues), shouldFocusError: false });
  const draftKey = getRigDraftKey(values.id);
  const submitForm = useFormDraft({ form, draftKey, initial, isResumed });
  const { isSaving, saveRig, variantDialogProps } = useRigSave({ initial, draftKey, submitForm, onIssue: revealIssue });
  const groups = useExpandedGroups(form);
  const [isImportingPhotos, setIsImportingPhotos] = useState(false);
  useTemplateParameter(form);

  function revealIssue({ path, message }) {
    form.setError(path, { message });
    // Only a change of focus scrolls a field into view, and the invalid field may have it already.
    Keyboard.dismiss();
    groups.revealField(path);
  }

  const revealFirstIssue = () => revealIssue(parseValues(form.getValues()).issues[0]);

  return (
    <Screen
      title={initial ? 'Edit rig' : 'New rig'}
      onClose={navigation.goBack}
      actions={
        <Button
          title="Save"
          size="compact"
          isLoading={isSaving}
          isDisabled={isImportingPhotos}
          onPress={() => form.handleSubmit(saveRig, revealFirstIssue)()}
        />
      }
    >
      <FormContent>
        {initial && (
          <RigFormNotices
            initialRig={initial.rig}
            isResumed={isResumed}
            isSaving={isSaving}
            onDiscardDraft={onDiscardDraft}
          />
        )}
        <RigFormSections
          form={form}
          groups={groups}
          isNewRig={!initial}
          savedComponents={savedComponents}
          isImportingPhotos={isImportingPhotos}
          onImportingPhotosChange={setIsImportingPhotos}
        />
      </FormContent>
      <VariantNameDialog {...variantDialogProps} />
    </Screen>
  );
}

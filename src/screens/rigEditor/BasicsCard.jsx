import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { FormChoiceField } from '../../components/FormChoiceField';
import { FormTextField } from '../../components/FormTextField';
import { STYLE_LABELS } from '../../domain/labels';
import { MAX_LENGTHS } from '../../domain/limits';
import { SuggestionTextField } from './SuggestionTextField';
import { TagsField } from './TagsField';

/** The name, variant name, species, style and tags of the rig in `form`. */
export function BasicsCard({ form }) {
  const { control } = form;
  const isVariant = form.getValues('parentRigId') !== null;

  return (
    <Card title="Basics">
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Dock drop shot"
        maxLength={MAX_LENGTHS.name}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(isVariant ? 'variantName' : 'species')}
      />
      {isVariant && (
        <FormTextField control={control} name="variantName" label="Variant name" maxLength={MAX_LENGTHS.variantName} />
      )}
      <SuggestionTextField
        form={form}
        name="species"
        kind="species"
        label="Species"
        placeholder="What you fish it for"
        maxLength={MAX_LENGTHS.species}
      />
      <FormChoiceField
        as={ChipGroup}
        control={control}
        name="style"
        label="Style"
        labels={STYLE_LABELS}
        canDeselect={false}
      />
      <TagsField form={form} />
    </Card>
  );
}

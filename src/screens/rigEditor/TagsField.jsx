import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { createThemedStyles } from '../../context/ThemeContext';
import { MAX_LENGTHS } from '../../domain/limits';
import { appendTags } from '../../domain/rigForm';
import { Suggestions } from './Suggestions';

/** Edits the form values `tags` and `tagText`. The return key, the add button or a comma and a space confirms a tag. */
export function TagsField({ form }) {
  const styles = useStyles();
  const { control } = form;
  const tags = useWatch({ control, name: 'tags' });
  const [isSuggesting, setIsSuggesting] = useState(false);

  function setTags(nextTags) {
    form.setValue('tags', nextTags);
    form.clearErrors('tagText');
  }

  function confirmTags(text) {
    const { tags: nextTags, error } = appendTags(tags, text);
    if (error) {
      form.setError('tagText', { message: error });
      return;
    }
    setTags(nextTags);
    form.setValue('tagText', '');
  }

  function handleChangeText(text) {
    form.clearErrors('tagText');
    if (text.includes(', ')) confirmTags(text);
  }

  const confirmTypedText = () => confirmTags(form.getValues('tagText'));

  return (
    <View style={styles.container}>
      <FormTextField
        control={control}
        name="tagText"
        label="Tags"
        placeholder="Add a tag"
        maxLength={MAX_LENGTHS.tag}
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        onFocus={() => setIsSuggesting(true)}
        onChangeText={handleChangeText}
        onSubmitEditing={confirmTypedText}
        trailing={<IconButton icon="add" label="Add tag" onPress={confirmTypedText} />}
      />
      {isSuggesting && (
        <Suggestions
          control={control}
          name="tagText"
          kind="tag"
          excludedLabels={tags}
          onSelect={({ label }) => confirmTags(label)}
        />
      )}
      {tags.length > 0 && (
        <ChipRow>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              icon="pricetag-outline"
              variant="outlined"
              onRemove={() => setTags(tags.filter((otherTag) => otherTag !== tag))}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ container: { gap: spacing.xs } }));

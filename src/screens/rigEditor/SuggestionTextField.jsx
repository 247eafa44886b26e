import { useState } from 'react';
import { View } from 'react-native';

import { FormTextField } from '../../components/FormTextField';
import { createThemedStyles } from '../../context/ThemeContext';
import { setFieldValue } from './setFieldValue';
import { Suggestions } from './Suggestions';

/**
 * A `FormTextField` that suggests terms from its first focus until one is chosen. Other props go to that field.
 * @param {{ form: object, name: string, kind: string }} props `kind` is a kind of listRigTerms
 */
export function SuggestionTextField({ form, name, kind, ...textFieldProps }) {
  const styles = useStyles();
  const [isSuggesting, setIsSuggesting] = useState(false);
  const startSuggesting = () => setIsSuggesting(true);

  function selectTerm({ label }) {
    setFieldValue(form, name, label);
    setIsSuggesting(false);
  }

  return (
    <View style={styles.container}>
      <FormTextField
        control={form.control}
        name={name}
        onFocus={startSuggesting}
        onChangeText={startSuggesting}
        {...textFieldProps}
      />
      {isSuggesting && <Suggestions control={form.control} name={name} kind={kind} onSelect={selectTerm} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ container: { gap: spacing.xs } }));

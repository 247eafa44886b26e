import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FormChoiceField } from '../../components/FormChoiceField';
import { FormTextField } from '../../components/FormTextField';
import { LockedField } from '../../components/LockedField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { ATTACHMENT_LABELS, COMPONENT_FIELD_LABELS } from '../../domain/labels';
import { MAX_LENGTHS } from '../../domain/limits';
import { isComponentFieldLocked } from '../../domain/plan';
import { pickUnlockedFields } from '../../domain/rigForm';
import { useIsPremium } from '../../hooks/useStores';
import { setFieldValue } from './setFieldValue';
import { Suggestions } from './Suggestions';

const FIELD_ROWS = [['description'], ['color', 'size'], ['material', 'lengthText']];
const TEXT_FIELDS = FIELD_ROWS.flat();
/** At the default text size. A row whose fields would be narrower stacks them. */
const MIN_FIELD_WIDTH = 120;

/**
 * The fields of one component, with suggestions for the field that had the focus last.
 * @param {object} props
 * @param {string} props.name the component's form value
 * @param {object} [props.savedComponent] its stored version, whose values stay editable after a lapse
 * @param {boolean} [props.focusesEmptyDescription]
 * @param {() => void} props.onLockedPress
 */
export function ComponentFields({ form, name, savedComponent, focusesEmptyDescription = false, onLockedPress }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { suggestions } = useServices();
  const isPremium = useIsPremium();
  const [activeField, setActiveField] = useState(null);
  const [openedComponent] = useState(() => ({ ...form.getValues(name) }));
  const { type } = openedComponent;
  const termKind = { description: `description:${type}`, color: 'color', material: 'material' }[activeField];
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };

  // A draft can hold a value from before a lapse. It stays visible, so that the angler can clear it and save.
  const isLocked = (field) => !openedComponent[field] && isComponentFieldLocked(isPremium, type, field, savedComponent);
  const findNextField = (field) => TEXT_FIELDS.slice(TEXT_FIELDS.indexOf(field) + 1).find((next) => !isLocked(next));

  async function selectTerm(term) {
    setFieldValue(form, `${name}.${activeField}`, term.label);
    setActiveField(null);
    const earlierComponent = activeField === 'description' && (await suggestions.findComponent(type, term));
    if (!earlierComponent) return;
    for (const [field, value] of Object.entries(pickUnlockedFields(isPremium, earlierComponent, savedComponent))) {
      setFieldValue(form, `${name}.${field}`, value);
    }
  }

  function renderField(field) {
    const label = COMPONENT_FIELD_LABELS[field];
    if (isLocked(field)) return <LockedField key={field} label={label} style={fieldStyle} onPress={onLockedPress} />;
    const nextField = findNextField(field);
    return (
      <FormTextField
        key={field}
        control={form.control}
        name={`${name}.${field}`}
        label={label}
        maxLength={MAX_LENGTHS[field]}
        autoFocus={focusesEmptyDescription && field === 'description' && !openedComponent.description}
        autoCorrect={false}
        enterKeyHint={nextField ? 'next' : 'done'}
        submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
        style={fieldStyle}
        onFocus={() => setActiveField(field)}
        onChangeText={() => activeField !== field && setActiveField(field)}
        onSubmitEditing={() => nextField && form.setFocus(`${name}.${nextField}`)}
      />
    );
  }

  return (
    <View style={styles.fields}>
      {FIELD_ROWS.map((fields) => (
        <View key={fields[0]} style={styles.rowWithSuggestions}>
          <View style={styles.row}>{fields.map(renderField)}</View>
          {termKind && fields.includes(activeField) && (
            <Suggestions control={form.control} name={`${name}.${activeField}`} kind={termKind} onSelect={selectTerm} />
          )}
        </View>
      ))}
      <FormChoiceField
        as={SegmentedControl}
        control={form.control}
        name={`${name}.attachmentType`}
        label={COMPONENT_FIELD_LABELS.attachmentType}
        labels={ATTACHMENT_LABELS}
        canDeselect={false}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fields: { gap: spacing.md },
  rowWithSuggestions: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));

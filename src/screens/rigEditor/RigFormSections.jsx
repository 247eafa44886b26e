import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { ListRow } from '../../components/ListRow';
import { MAX_LENGTHS } from '../../domain/limits';
import { BasicsCard } from './BasicsCard';
import { ComponentSection } from './ComponentSection';
import { ConditionsCard } from './ConditionsCard';
import { LineOrderCard } from './LineOrderCard';
import { PhotosCard } from './PhotosCard';
import { SuggestionTextField } from './SuggestionTextField';
import { useComponentList } from './useComponentList';

const COMPONENT_SECTIONS = [
  { title: 'Tackle', types: ['rod', 'reel', 'mainLine', 'leader', 'hook'] },
  { title: 'Lure or bait', types: ['lure', 'bait'] },
  { title: 'Terminal', types: ['weight', 'knot', 'float', 'swivel', 'other'] },
];

/**
 * The cards of the Rig Editor. Each field subscribes to its own value, so a keystroke does not render this again.
 * @param {object} props
 * @param {object} props.groups the result of useExpandedGroups
 * @param {object[]} props.savedComponents
 */
export const RigFormSections = memo(function RigFormSections({
  form,
  groups,
  isNewRig,
  savedComponents,
  isImportingPhotos,
  onImportingPhotosChange,
}) {
  const navigation = useNavigation();
  const components = useComponentList(form, savedComponents);

  return (
    <>
      {isNewRig && components.ids.length === 0 && (
        <Card isPadded={false}>
          <ListRow
            icon="library-outline"
            title="Start from a classic rig"
            hasChevron
            onPress={() => navigation.navigate('Templates')}
          />
        </Card>
      )}
      <BasicsCard form={form} />
      {COMPONENT_SECTIONS.map((section) => (
        <ComponentSection key={section.title} {...section} components={components} groups={groups} />
      ))}
      {components.ids.length > 0 && <LineOrderCard components={components} onOpen={groups.collapseGroups} />}
      <ConditionsCard
        control={form.control}
        isExpanded={groups.isExpanded('conditions')}
        onToggle={() => groups.toggleGroup('conditions')}
      />
      <PhotosCard form={form} isImporting={isImportingPhotos} onImportingChange={onImportingPhotosChange} />
      <Card title="Place and notes">
        <SuggestionTextField
          form={form}
          name="placeLabel"
          kind="placeLabel"
          label="Place"
          placeholder="A name that you’ll recognize"
          maxLength={MAX_LENGTHS.placeLabel}
        />
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          placeholder="How to tie it and how to fish it"
          maxLength={MAX_LENGTHS.rigNotes}
          multiline
        />
      </Card>
    </>
  );
});

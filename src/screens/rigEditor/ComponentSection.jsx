import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { COMPONENT_TYPE_LABELS } from '../../domain/labels';
import { isComponentTypeLocked } from '../../domain/plan';
import { formatCount } from '../../domain/text';
import { useIsPremium } from '../../hooks/useStores';
import { ComponentRow } from './ComponentRow';

/**
 * A card with the components of some types, in line order, and a chip that adds each type.
 * @param {object} props
 * @param {string[]} props.types
 * @param {object} props.components the result of useComponentList
 * @param {object} props.groups the result of useExpandedGroups
 */
export function ComponentSection({ title, types, components, groups }) {
  const isPremium = useIsPremium();
  const ids = components.ids.filter((id, index) => types.includes(components.types[index]));

  function addComponent(type) {
    const id = components.addComponent(type);
    if (id) groups.revealField(`${components.getItemName(id)}.description`);
  }

  return (
    <Card title={title} trailingText={ids.length > 0 ? formatCount(ids.length, 'part') : undefined}>
      {ids.length > 0 && (
        <View>
          {ids.map((id) => (
            <ComponentRow
              key={id}
              {...components.getFieldsProps(id)}
              isExpanded={groups.isExpanded(components.getItemName(id))}
              onToggle={() => groups.toggleGroup(components.getItemName(id))}
              onRemove={() => components.removeComponent(id)}
            />
          ))}
        </View>
      )}
      <ChipRow>
        {types.map((type) => {
          const label = COMPONENT_TYPE_LABELS[type];
          const isLocked = isComponentTypeLocked(isPremium, type);
          return (
            <Chip
              key={type}
              label={label}
              aria-label={`Add ${label.toLowerCase()}${isLocked ? ', Premium' : ''}`}
              icon="add"
              isLocked={isLocked}
              onPress={() => addComponent(type)}
            />
          );
        })}
      </ChipRow>
    </Card>
  );
}

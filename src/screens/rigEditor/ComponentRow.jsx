import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { createThemedStyles } from '../../context/ThemeContext';
import { COMPONENT_TYPE_LABELS } from '../../domain/labels';
import { ComponentFields } from './ComponentFields';
import { ComponentSummary } from './ComponentSummary';

/**
 * One component of a section: its summary, and its fields when expanded. Other props go to `ComponentFields`.
 * @param {{ isExpanded: boolean, onToggle: () => void, onRemove: () => void }} props
 */
export function ComponentRow({ isExpanded, onToggle, onRemove, ...fieldsProps }) {
  const styles = useStyles();
  const { form, name } = fieldsProps;
  const typeLabel = COMPONENT_TYPE_LABELS[form.getValues(`${name}.type`)];

  return (
    <View style={[styles.row, isExpanded && styles.expandedRow]}>
      <View style={styles.header}>
        <ComponentSummary control={form.control} name={name} isExpanded={isExpanded} onPress={onToggle} />
        {isExpanded && (
          <IconButton
            icon="trash-outline"
            label={`Remove ${typeLabel.toLowerCase()}`}
            color="textSecondary"
            size={21}
            style={styles.removeButton}
            onPress={onRemove}
          />
        )}
      </View>
      {isExpanded && <ComponentFields {...fieldsProps} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
  expandedRow: { paddingBottom: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  removeButton: { marginRight: -spacing.md },
}));

import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ComponentGlyph } from '../../components/diagram/ComponentGlyph';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatComponentKind } from '../../domain/diagram/rows';
import { COMPONENT_TYPE_LABELS } from '../../domain/labels';

/**
 * The button that expands a component's fields. While they are collapsed, it shows their values.
 * @param {{ control: object, name: string, isExpanded: boolean, onPress: () => void }} props
 */
export function ComponentSummary({ control, name, isExpanded, onPress }) {
  const styles = useStyles();
  const component = useWatch({ control, name });
  const { type, description, size, color, material, lengthText } = component;
  const glyph = useMemo(() => <ComponentGlyph component={{ type, description, color }} />, [type, description, color]);
  const hasDescription = !isExpanded && description !== '';
  const details = [hasDescription && formatComponentKind(component), lengthText, size, color, material];
  const detailText = details.filter(Boolean).join(' · ');

  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={onPress}
      style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
    >
      {glyph}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {hasDescription ? description : COMPONENT_TYPE_LABELS[type]}
        </AppText>
        {!isExpanded && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {detailText || 'Add its details'}
          </AppText>
        )}
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ opacity, spacing }) => ({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1 },
  pressed: { opacity: opacity.pressed },
}));

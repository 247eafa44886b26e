import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConditionsFields } from '../../components/ConditionsFields';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../context/ThemeContext';
import { ConditionsSummary } from './ConditionsSummary';

/**
 * The rig's conditions: one line, or their fields when expanded.
 * @param {{ control: object, isExpanded: boolean, onToggle: () => void }} props
 */
export function ConditionsCard({ control, isExpanded, onToggle }) {
  const styles = useStyles();
  return (
    <Card>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        <View style={styles.texts}>
          <AppText variant="heading">Conditions</AppText>
          {!isExpanded && <ConditionsSummary control={control} />}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </Pressable>
      {isExpanded && <ConditionsFields control={control} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ opacity, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.lg,
    paddingVertical: spacing.lg,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  pressed: { opacity: opacity.pressed },
}));

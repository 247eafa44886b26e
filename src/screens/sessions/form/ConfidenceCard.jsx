import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { createThemedStyles } from '../../../context/ThemeContext';
import { CONFIDENCE_LABELS } from '../../../domain/labels';
import { formatCount } from '../../../domain/text';

const STAR_COUNTS = Object.keys(CONFIDENCE_LABELS).map(Number);

/**
 * The angler's confidence in the rig, as one to five stars.
 * @param {{ control: import('react-hook-form').Control, onLayout: Function }} props
 */
export function ConfidenceCard({ control, onLayout }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'confidence' });
  const confidence = field.value ?? 0;

  return (
    <Card
      title="Confidence"
      trailingText={CONFIDENCE_LABELS[confidence] ?? 'Tap a star'}
      style={styles.card}
      onLayout={onLayout}
    >
      <View role="radiogroup" aria-label="Confidence" style={styles.stars}>
        {STAR_COUNTS.map((starCount) => (
          <Pressable
            key={starCount}
            role="radio"
            aria-checked={starCount === confidence}
            aria-label={`${formatCount(starCount, 'star')}, ${CONFIDENCE_LABELS[starCount]}`}
            onPress={() => field.onChange(starCount)}
            style={({ pressed }) => [styles.star, pressed && styles.pressed]}
          >
            <Icon
              name={starCount <= confidence ? 'star' : 'star-outline'}
              size={36}
              color={starCount <= confidence ? 'star' : 'textSecondary'}
            />
          </Pressable>
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  stars: { flexDirection: 'row' },
  star: {
    flex: 1,
    minHeight: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  pressed: { backgroundColor: colors.pressed },
}));

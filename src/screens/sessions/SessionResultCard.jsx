import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatDuration } from '../../domain/duration';
import { formatHookRate } from '../../domain/figures';
import { CONFIDENCE_LABELS } from '../../domain/labels';
import { getLocalTime } from '../../domain/sessionTime';
import { formatInteger } from '../../domain/text';
import { useLocalTimeFormat } from '../../hooks/useLocalTimeFormat';
import { SessionFact } from './SessionFact';

const COUNT_LABELS = { catches: 'Catches', bites: 'Bites', misses: 'Misses' };

/**
 * When a session took place, and what resulted.
 * @param {{ session: object }} props
 */
export function SessionResultCard({ session }) {
  const styles = useStyles();
  const { formatDay, formatClockTime } = useLocalTimeFormat();
  const localTime = getLocalTime(session);
  const { catches, bites, confidence, durationMinutes } = session;

  return (
    <Card title={formatDay(localTime)} trailingText={formatClockTime(localTime)}>
      <View style={styles.counts}>
        {Object.entries(COUNT_LABELS).map(([name, label]) => (
          <View key={name} accessible style={styles.count}>
            <AppText variant="figure" color="onPrimaryContainer">
              {formatInteger(session[name])}
            </AppText>
            <AppText variant="label" color="onPrimaryContainer">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <SessionFact
        icon="star"
        iconColor="star"
        label="Confidence"
        value={`${confidence} · ${CONFIDENCE_LABELS[confidence]}`}
      />
      <SessionFact
        icon="fish-outline"
        label="Hook rate"
        value={formatHookRate({ sessionCount: 1, catchCount: catches, biteCount: bites })}
      />
      <SessionFact
        icon="timer-outline"
        label="Time fished"
        value={durationMinutes && formatDuration(durationMinutes)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
  count: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
}));

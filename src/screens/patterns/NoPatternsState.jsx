import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MIN_GROUP_SESSION_COUNT } from '../../domain/patterns';
import { formatCount } from '../../domain/text';

/**
 * The Patterns tab while no group is large enough.
 * @param {{ sessionCount: number }} props
 */
export function NoPatternsState({ sessionCount }) {
  const navigation = useNavigation();
  const title =
    sessionCount < MIN_GROUP_SESSION_COUNT
      ? `Log at least ${MIN_GROUP_SESSION_COUNT} sessions to see patterns`
      : 'No patterns yet';
  const progress = sessionCount > 0 ? ` You have logged ${formatCount(sessionCount, 'session')} so far.` : '';

  return (
    <EmptyState
      icon="stats-chart-outline"
      title={title}
      message={`A pattern appears when ${MIN_GROUP_SESSION_COUNT} sessions for one species share the same water, wind, depth range, time of day or lure color.${progress}`}
      actions={<Button title="Go to Sessions" onPress={() => navigation.navigate('Sessions')} />}
    />
  );
}

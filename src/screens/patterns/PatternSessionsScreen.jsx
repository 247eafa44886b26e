import { Screen } from '../../components/Screen';
import { FACTOR_LABELS, NO_SPECIES_LABEL } from '../../domain/patterns';
import { useIsPremium } from '../../hooks/useStores';
import { LockedPatterns } from './LockedPatterns';
import { StatementSessions } from './StatementSessions';

/** Lists the sessions behind the route's `statement`, which belongs to its `species`. */
export function PatternSessionsScreen({ navigation, route }) {
  const { statement, species } = route.params;
  const isPremium = useIsPremium();

  return (
    <Screen
      title={`${FACTOR_LABELS[statement.factor]}: ${statement.label}`}
      subtitle={species ?? NO_SPECIES_LABEL}
      onBack={navigation.goBack}
    >
      {isPremium ? <StatementSessions statement={statement} /> : <LockedPatterns />}
    </Screen>
  );
}

import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';
import { useDepthUnit, useIsPremium } from '../../hooks/useStores';
import { LockedPatterns } from './LockedPatterns';
import { NoPatternsState } from './NoPatternsState';
import { StatementList } from './StatementList';

/** The Patterns tab: statements about the angler's own sessions, by species. */
export function PatternsScreen({ navigation }) {
  const { patterns } = useServices();
  const isPremium = useIsPremium();
  const depthUnit = useDepthUnit();
  const query = useNotebookQuery(['patterns', depthUnit], () => patterns.getPatterns(depthUnit), {
    enabled: isPremium,
  });

  function renderContent() {
    if (!isPremium) return <LockedPatterns />;
    if (!query.data) return <QueryState query={query} subject="your patterns" />;
    if (query.data.sections.length === 0) return <NoPatternsState sessionCount={query.data.sessionCount} />;
    return (
      <StatementList
        sections={query.data.sections}
        onOpen={(statement, species) => navigation.navigate('PatternSessions', { statement, species })}
      />
    );
  }

  return <Screen title="Patterns">{renderContent()}</Screen>;
}

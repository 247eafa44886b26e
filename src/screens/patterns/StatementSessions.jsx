import { EmptyState } from '../../components/EmptyState';
import { PatternsCaption } from '../../components/PatternsCaption';
import { QueryState } from '../../components/QueryState';
import { useServices } from '../../context/ServicesContext';
import { useNotebookPages } from '../../hooks/useNotebookQuery';
import { useDepthUnit } from '../../hooks/useStores';
import { SessionList } from '../sessions/SessionList';

/**
 * The paged sessions behind a statement.
 * @param {{ statement: import('../../domain/patterns').Statement }} props
 */
export function StatementSessions({ statement }) {
  const { patterns } = useServices();
  const depthUnit = useDepthUnit();
  const pages = useNotebookPages(['statementSessions', statement, depthUnit], (cursor) =>
    patterns.listStatementSessions({ statement, depthUnit, cursor }),
  );

  if (pages.isPending || pages.error) return <QueryState query={pages} subject="these sessions" />;
  if (pages.items.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="No sessions match any more"
        message="They have been changed or deleted. Go back to see your current patterns."
      />
    );
  }
  return <SessionList pages={pages} header={<PatternsCaption />} />;
}

import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatIllustration } from '../../components/FloatIllustration';
import { QueryState } from '../../components/QueryState';
import { useServices } from '../../context/ServicesContext';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';
import { SessionDraftCard } from './SessionDraftCard';

/**
 * The Sessions tab without sessions.
 * @param {{ rigId: string | null, onAdd: () => void, onShowAll: () => void }} props `rigId` is the filter.
 */
export function NoSessionsState({ rigId, onAdd, onShowAll }) {
  const navigation = useNavigation();
  const { rigs } = useServices();
  const query = useNotebookQuery(['usage'], rigs.getUsage);
  if (!query.data) return <QueryState query={query} subject="your sessions" />;
  const hasRigs = query.data.rigCount > 0;

  return (
    <EmptyState
      icon="calendar-outline"
      illustration={rigId ? null : <FloatIllustration />}
      title={rigId ? 'No sessions with this rig yet' : 'No sessions yet'}
      message={
        hasRigs
          ? 'Log catches, bites and misses after each trip. A day without a fish counts too.'
          : 'Save a rig first. Then log how it fished after each trip.'
      }
      actions={
        <>
          <SessionDraftCard rigId={rigId} />
          {hasRigs ? (
            <Button title="Log a session" icon="add" onPress={onAdd} />
          ) : (
            <Button title="Create a rig" icon="add" onPress={() => navigation.navigate('RigEditor', {})} />
          )}
          {rigId && <Button title="Show all rigs" variant="text" onPress={onShowAll} />}
        </>
      }
    />
  );
}

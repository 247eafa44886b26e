import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { DeletedRecordState } from '../../components/DeletedRecordState';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';
import { SessionDetails } from './SessionDetails';
import { useSessionDeletion } from './useSessionDeletion';

/** Shows the session of the route's `sessionId`, with its edit and delete actions. */
export function SessionDetailScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const { sessions } = useServices();
  const query = useNotebookQuery(['session', sessionId], () => sessions.getSession(sessionId));
  const confirmDeletion = useSessionDeletion(sessionId);

  if (!query.data) {
    return (
      <Screen title="Session" onBack={navigation.goBack}>
        {query.data === null ? (
          <DeletedRecordState subject="session" />
        ) : (
          <QueryState query={query} subject="this session" />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title="Session"
      onBack={navigation.goBack}
      actions={<IconButton icon="trash-outline" label="Delete session" color="danger" onPress={confirmDeletion} />}
      footer={
        <BottomBar>
          <Button
            title="Edit session"
            icon="create-outline"
            onPress={() => navigation.navigate('SessionLog', { sessionId })}
          />
        </BottomBar>
      }
    >
      <SessionDetails session={query.data.session} rig={query.data.rig} />
    </Screen>
  );
}

import { useState } from 'react';

import { DeletedRecordState } from '../../components/DeletedRecordState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SessionForm } from './form/SessionForm';
import { useSessionFormSource } from './form/useSessionFormSource';

/** Logs a session for the route's `rigId`, or edits that of `sessionId`. Either resumes its draft. */
export function SessionLogScreen({ navigation, route }) {
  const { rigId, sessionId } = route.params;
  const [restartCount, setRestartCount] = useState(0);
  const query = useSessionFormSource({ rigId, sessionId, formKey: `${route.key}:${restartCount}` });

  function restartForm(parameters) {
    navigation.replaceParams(parameters);
    setRestartCount(restartCount + 1);
  }

  if (query.data) return <SessionForm key={query.data.values.id} source={query.data} onRestart={restartForm} />;
  return (
    <Screen title={sessionId ? 'Edit session' : 'Log session'} onClose={navigation.goBack}>
      {query.data === null ? (
        <DeletedRecordState subject={sessionId ? 'session' : 'rig'} />
      ) : (
        <QueryState query={query} subject="this session" />
      )}
    </Screen>
  );
}

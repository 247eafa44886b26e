import { describeError } from '../domain/errors';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/**
 * The loading or error state of a query that has no data yet.
 * @param {object} props
 * @param {{ error: Error | null, refetch: () => void }} props.query the result of useNotebookQuery or useNotebookPages
 * @param {string} props.subject completes "Couldn’t load …", such as "your rigs"
 */
export function QueryState({ query, subject }) {
  if (!query.error) return <LoadingState />;
  return (
    <ErrorState
      title={`Couldn’t load ${subject}`}
      message={describeError(query.error)}
      onRetry={() => query.refetch()}
    />
  );
}

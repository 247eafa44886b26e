import { Button } from './Button';
import { EmptyState } from './EmptyState';

/**
 * Replaces content that failed to load.
 * @param {{ title?: string, message?: string, onRetry?: () => void }} props
 */
export function ErrorState({
  title = 'Something went wrong',
  message = 'Retie could not load this. Please try again.',
  onRetry,
}) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message={message}
      actions={onRetry && <Button title="Try again" icon="refresh" onPress={() => onRetry()} />}
    />
  );
}

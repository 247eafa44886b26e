import { useNavigation } from '@react-navigation/native';
import { TOMBSTONE_RETENTION_DAYS } from '../domain/limits';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/**
 * Replaces the content of a screen whose record was deleted while it was open.
 * @param {{ subject: 'rig' | 'session' }} props
 */
export function DeletedRecordState({ subject }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="trash-outline"
      title={`This ${subject} was deleted`}
      message={`You can restore it for ${TOMBSTONE_RETENTION_DAYS} days from Recently deleted.`}
      actions={
        <Button
          title="Open Recently deleted"
          variant="secondary"
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      }
    />
  );
}

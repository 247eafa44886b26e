import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { Fragment } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { useServices } from '../../context/ServicesContext';
import { formatInteger } from '../../domain/text';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';

/** A full cloud account can reject thousands of records for one reason. */
const MAX_ROW_COUNT = 20;
const ROW_STYLES = {
  rig: { icon: 'fish-outline', prefix: '' },
  session: { icon: 'calendar-outline', prefix: 'Session with ' },
  photo: { icon: 'image-outline', prefix: 'Photo of ' },
};

/**
 * The records that the server rejected, each with its reason. A row opens its record.
 * @param {{ rejectedCount: number }} props
 */
export function RejectedRecordsCard({ rejectedCount }) {
  const navigation = useNavigation();
  const { sync } = useServices();
  const query = useNotebookQuery(['rejectedRecords', rejectedCount], () => sync.listRejectedRecords(), {
    placeholderData: keepPreviousData,
  });

  function openRecord({ type, id, rigId }) {
    if (type === 'session') navigation.navigate('SessionDetail', { sessionId: id });
    else navigation.navigate('RigDetail', { rigId });
  }

  return (
    <Card title="Only on this phone" trailingText={formatInteger(rejectedCount)} isPadded={false}>
      {!query.data && <QueryState query={query} subject="these entries" />}
      {query.data?.slice(0, MAX_ROW_COUNT).map((record, index) => (
        <Fragment key={`${record.type}:${record.id}`}>
          {index > 0 && <Divider />}
          <ListRow
            icon={ROW_STYLES[record.type].icon}
            title={ROW_STYLES[record.type].prefix + (record.rigName ?? 'a deleted rig')}
            subtitle={record.message}
            hasChevron
            onPress={() => openRecord(record)}
          />
        </Fragment>
      ))}
      {rejectedCount > MAX_ROW_COUNT && <ListRow title={`And ${formatInteger(rejectedCount - MAX_ROW_COUNT)} more`} />}
    </Card>
  );
}

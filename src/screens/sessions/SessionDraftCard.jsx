import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatRigName } from '../../domain/rigs';
import { getLocalTime } from '../../domain/sessionTime';
import { useLocalTimeFormat } from '../../hooks/useLocalTimeFormat';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';

/**
 * Offers to continue each session draft. Renders nothing without one.
 * @param {{ rigId: string | null }} props `rigId` limits the drafts to one rig.
 */
export function SessionDraftCard({ rigId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { sessionList } = useServices();
  const { formatDayAndTime } = useLocalTimeFormat();
  const { data: allItems = [] } = useNotebookQuery(['sessionDrafts'], sessionList.listSessionDrafts);
  const items = allItems.filter(({ rig }) => !rigId || rig?.id === rigId);
  if (items.length === 0) return null;

  return (
    <Card isPadded={false} style={styles.card}>
      {items.map(({ draft: { key, content }, rig }) => (
        <ListRow
          key={key}
          icon="create-outline"
          title={content.initial ? 'Continue editing' : 'Continue session'}
          subtitle={`${rig ? formatRigName(rig) : 'Deleted rig'} · ${formatDayAndTime(getLocalTime(content.values))}`}
          hasChevron
          onPress={() => navigation.navigate('SessionLog', { sessionId: content.values.id })}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ card: { marginBottom: spacing.md } }));

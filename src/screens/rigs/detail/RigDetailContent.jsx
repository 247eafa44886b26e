import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { QueryState } from '../../../components/QueryState';
import { SessionRow } from '../../../components/SessionRow';
import { useContentPadding } from '../../../components/useContentPadding';
import { useServices } from '../../../context/ServicesContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useNotebookPages } from '../../../hooks/useNotebookQuery';
import { RigOverview } from './RigOverview';

/**
 * The scrolling content of Rig Detail: the overview, then the paged sessions.
 * @param {{ details: object }} props the results of rigs.getRig and rigList.getRelatedRigs in one object
 */
export function RigDetailContent({ details }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { sessionList } = useServices();
  const rigId = details.rig.id;
  const pages = useNotebookPages(['rigSessions', rigId], (cursor) => sessionList.listSessions({ rigId, cursor }));
  const contentPadding = useContentPadding();
  const items = pages.error ? [] : pages.items;

  function renderSession({ item: { session }, index }) {
    return (
      <View style={[styles.row, index === 0 && styles.firstRow, index === items.length - 1 && styles.lastRow]}>
        <SessionRow session={session} onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })} />
      </View>
    );
  }

  function renderEmptyList() {
    if (pages.isPending || pages.error) return <QueryState query={pages} subject="the sessions" />;
    return (
      <Card>
        <AppText color="textSecondary">No sessions yet. Log one after you fish this rig, even without a catch.</AppText>
      </Card>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ session }) => session.id}
      renderItem={renderSession}
      ListHeaderComponent={<RigOverview details={details} />}
      ListEmptyComponent={renderEmptyList()}
      onEndReached={pages.loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
      contentContainerStyle={contentPadding}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  lastRow: { borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md },
}));

import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import { SectionHeader } from '../../components/SectionHeader';
import { SessionRow } from '../../components/SessionRow';
import { useContentPadding } from '../../components/useContentPadding';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatLocalDate, getLocalTime } from '../../domain/sessionTime';

function createRows(items) {
  const months = items.map(({ session }) => formatLocalDate(getLocalTime(session), 'MMMM yyyy'));
  return items.flatMap((item, index) => {
    const month = months[index];
    const isFirst = month !== months[index - 1];
    const row = { type: 'session', key: item.session.id, ...item, isFirst, isLast: month !== months[index + 1] };
    return isFirst ? [{ type: 'month', key: month }, row] : [row];
  });
}

/**
 * Sessions under month headings. A row opens Session Detail.
 * @param {object} props
 * @param {object} props.pages The result of useNotebookPages, whose items are `{ session, rig }`.
 * @param {import('react').ReactElement} props.header
 * @param {boolean} [props.hasFloatingButton]
 */
export function SessionList({ pages, header, hasFloatingButton }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const padding = useContentPadding({ hasFloatingButton });
  const rows = useMemo(() => createRows(pages.items), [pages.items]);

  function renderRow({ item: row }) {
    if (row.type === 'month') return <SectionHeader title={row.key} style={styles.month} />;
    return (
      <SessionRow
        session={row.session}
        rig={row.rig}
        onPress={() => navigation.navigate('SessionDetail', { sessionId: row.session.id })}
        style={[styles.session, row.isFirst && styles.firstSession, row.isLast && styles.lastSession]}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      onEndReached={pages.loadNextPage}
      onEndReachedThreshold={1}
      // A new session appears at the top, and FlashList would otherwise scroll to keep it out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={padding}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  month: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  session: { backgroundColor: colors.surface },
  firstSession: { borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  lastSession: { borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md },
}));

import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { findRecordRestriction } from '../../domain/plan';
import { formatRecordCounts, sumRecordCounts } from '../../domain/recordCounts';
import { RECORD_TYPES } from '../../domain/records';
import { formatLocalDate, getLocalTime } from '../../domain/sessionTime';
import { formatCount, formatInteger } from '../../domain/text';
import { useIsPremium } from '../../hooks/useStores';

const TYPE_LABELS = { rig: 'Rig', session: 'Session', photo: 'Photo' };

/**
 * What a backup holds, and what restoring it changes.
 * @param {object} props
 * @param {import('../../services/backup/restorePreview').RestorePreview} props.preview
 */
export function RestoreSummary({ preview }) {
  const styles = useStyles();
  const { clock } = useServices().adapters;
  const isPremium = useIsPremium();
  const { createdAt, counts, addedCounts, updatedCounts, futureDatedCount, recoverableItems, usage } = preview;

  const localTime = getLocalTime({ startedAt: createdAt, utcOffsetMinutes: clock.getUtcOffsetMinutes(createdAt) });
  const changes = [
    { icon: 'add-circle-outline', title: 'Add', subtitle: formatRecordCounts(addedCounts) },
    { icon: 'sync-outline', title: 'Update to a newer version', subtitle: formatRecordCounts(updatedCounts) },
  ].filter(({ subtitle }) => subtitle);
  // Every recoverable item counts, selected or not, so that no notice appears and moves the list during a selection.
  const { rig: rigCount, session: sessionCount } = sumRecordCounts([
    addedCounts,
    ...recoverableItems.map(({ type, childCounts }) => ({ ...childCounts, [type]: 1 })),
  ]);

  return (
    <>
      <Card title={`Backup from ${formatLocalDate(localTime, 'MMM d, yyyy')}`}>
        <View style={styles.figures}>
          {RECORD_TYPES.map((type) => (
            <View key={type} accessible style={styles.figure}>
              <AppText variant="figure" color="primary">
                {formatInteger(counts[type])}
              </AppText>
              <AppText variant="small" color="textSecondary">
                {counts[type] === 1 ? TYPE_LABELS[type] : `${TYPE_LABELS[type]}s`}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
      <Card title="Restoring will" isPadded={false}>
        {changes.map((change) => (
          <View key={change.title}>
            <ListRow {...change} />
            <Divider />
          </View>
        ))}
        <ListRow
          icon="shield-checkmark-outline"
          title="Keep your newer entries"
          subtitle={changes.length > 0 ? 'Nothing is deleted' : 'The backup has nothing newer than this phone'}
        />
      </Card>
      {findRecordRestriction(isPremium, usage, { rigCount, sessionCount }) && (
        <Notice message="This can take you past the free plan’s limits. Everything is restored and stays editable, but adding more past a limit needs Premium." />
      )}
      {futureDatedCount > 0 && (
        <Notice
          tone="warning"
          message={`The backup has ${formatCount(futureDatedCount, 'entry', 'entries')} dated in the future, so a phone’s clock was wrong. Such an entry is added only if this phone lacks it.`}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: { flexGrow: 1, alignItems: 'center' },
}));

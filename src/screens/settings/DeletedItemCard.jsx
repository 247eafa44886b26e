import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RigThumbnail } from '../../components/diagram/RigThumbnail';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatRigName } from '../../domain/rigs';
import { formatLocalDate, getLocalTime } from '../../domain/sessionTime';
import { formatCount } from '../../domain/text';
import { useErrorHandler } from '../../hooks/useErrorHandler';

const WARNING_DAY_COUNT = 3;
const TILE_SIZE = { width: 60, height: 96 };

function describeItem({ rig, session, sessionCount }) {
  if (!session) return { title: formatRigName(rig), subtitle: `Rig · ${formatCount(sessionCount, 'session')}` };
  return {
    title: `Session on ${formatLocalDate(getLocalTime(session), 'MMM d, yyyy')}`,
    subtitle: `${formatRigName(rig)} · ${formatCount(session.catches, 'catch', 'catches')}`,
  };
}

/**
 * A deleted rig or session with its Restore button.
 * @param {{ item: import('../../services/recentlyDeletedService').DeletedItem }} props
 */
export function DeletedItemCard({ item }) {
  const styles = useStyles();
  const { deletion } = useServices();
  const { showToast } = useToast();
  const handleError = useErrorHandler();
  const { title, subtitle } = describeItem(item);

  const restoration = useMutation({
    mutationFn: ({ id, session }) => (session ? deletion.restoreSession(id) : deletion.restoreRig(id)),
    onSuccess: (result, { session }) => showToast({ message: session ? 'Session restored' : 'Rig restored' }),
    onError: (error) => void handleError(error, 'Couldn’t restore this'),
  });

  return (
    <Card style={styles.card}>
      {item.session ? (
        <View style={styles.sessionTile}>
          <Icon name="calendar-outline" size={26} color="onPrimaryContainer" />
        </View>
      ) : (
        <RigThumbnail components={item.rig.components} {...TILE_SIZE} />
      )}
      <View style={styles.details}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
        <View style={styles.actions}>
          <Tag
            label={`${formatCount(item.remainingDayCount, 'day')} left`}
            tone={item.remainingDayCount <= WARNING_DAY_COUNT ? 'warning' : 'neutral'}
          />
          <Button
            title="Restore"
            aria-label={`Restore ${title}, ${subtitle}`}
            variant="outline"
            size="compact"
            isDisabled={restoration.isPending}
            onPress={() => restoration.mutate(item)}
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', marginTop: spacing.md, padding: spacing.md },
  sessionTile: {
    ...TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.primaryContainer,
  },
  details: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: 'auto',
    paddingTop: spacing.xs,
  },
}));

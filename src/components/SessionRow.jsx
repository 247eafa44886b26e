import { Pressable, View } from 'react-native';

import { createThemedStyles } from '../context/ThemeContext';
import { summarizeConditions } from '../domain/conditions';
import { formatRigName } from '../domain/rigs';
import { formatLocalDate, getLocalTime } from '../domain/sessionTime';
import { formatCount, formatInteger } from '../domain/text';
import { useLocalTimeFormat } from '../hooks/useLocalTimeFormat';
import { useDepthUnit } from '../hooks/useStores';
import { AppText } from './AppText';
import { Tag } from './Tag';

/**
 * One session in a list: its day, its conditions and its catches. Render it on a surface without padding.
 * @param {object} props
 * @param {object} props.session
 * @param {object} [props.rig] Titles the row with the rig's name. Without it, the title is the month and the time.
 * @param {() => void} props.onPress
 */
export function SessionRow({ session, rig, onPress, style }) {
  const styles = useStyles();
  const depthUnit = useDepthUnit();
  const { formatDay, formatClockTime, formatDayAndTime } = useLocalTimeFormat();
  const localTime = getLocalTime(session);
  const rigName = rig && formatRigName(rig);
  const summary = summarizeConditions(session.conditions, depthUnit) || formatCount(session.bites, 'bite');
  const catchText = formatCount(session.catches, 'catch', 'catches');
  const isToday = formatDay(localTime) === 'Today';

  return (
    <Pressable
      role="button"
      aria-label={[rigName, formatDayAndTime(localTime), catchText, summary].filter(Boolean).join(', ')}
      onPress={onPress}
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
    >
      <View style={styles.date}>
        <AppText variant="overline" color={isToday ? 'primary' : 'textSecondary'}>
          {isToday ? 'Today' : formatLocalDate(localTime, 'EEE')}
        </AppText>
        <AppText variant="title">{formatLocalDate(localTime, 'd')}</AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {rigName ?? `${formatLocalDate(localTime, 'MMM yyyy')} · ${formatClockTime(localTime)}`}
        </AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={2}>
          {summary}
        </AppText>
      </View>
      <Tag
        shape="badge"
        icon="fish"
        tone={session.catches > 0 ? 'primary' : 'neutral'}
        label={formatInteger(session.catches)}
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.sm,
  },
  pressed: { backgroundColor: colors.pressed },
  date: { minWidth: 48, alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
}));

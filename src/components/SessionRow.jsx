import { Pressable, View } from 'react-native';

import { createThemedStyles } from '../context/ThemeContext';
import { summarizeConditions } from '../domain/conditions';
import { formatRigName } from '../domain/rigs';
import { formatLocalDate, getLocalTime } from '../domain/sessionTime';
import { formatCount, formatInteger } from '../domain/text';
import { useLocalTimeFormat } from '../hooks/useLocalTimeFormat';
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
  const { formatDay, formatClockTime } = useLocalTimeFormat();
  const localTime = getLocalTime(session);
  const monthAndTime = `${formatLocalDate(localTime, 'MMM yyyy')} · ${formatClockTime(localTime)}`;
  const title = rig ? formatRigName(rig) : monthAndTime;
  // With the depth, most summaries would need a second line.
  const summary = summarizeConditions({ ...session.conditions, depthM: null }) || formatCount(session.bites, 'bite');
  const catchText = formatCount(session.catches, 'catch', 'catches');
  const isToday = formatDay(localTime) === 'Today';
  const weekday = isToday ? 'Today' : formatLocalDate(localTime, 'EEE');
  const dayOfMonth = formatLocalDate(localTime, 'd');

  return (
    <Pressable
      role="button"
      aria-label={[`${weekday} ${dayOfMonth}`, title, summary, catchText, rig && monthAndTime]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
    >
      <View style={styles.date}>
        <AppText variant="overline" color={isToday ? 'primary' : 'textSecondary'}>
          {weekday}
        </AppText>
        <AppText variant="title">{dayOfMonth}</AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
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

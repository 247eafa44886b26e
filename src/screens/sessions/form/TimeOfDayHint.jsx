import { useWatch } from 'react-hook-form';

import { Notice } from '../../../components/Notice';
import { TIME_OF_DAY_LABELS } from '../../../domain/labels';
import { getLocalTime } from '../../../domain/sessionTime';
import { suggestTimeOfDay } from '../../../domain/timeOfDay';
import { useLocalTimeFormat } from '../../../hooks/useLocalTimeFormat';

/**
 * Offers the matching time of day while the chosen one contradicts the session's start.
 * @param {{ form: object }} props
 */
export function TimeOfDayHint({ form }) {
  const { formatClockTime } = useLocalTimeFormat();
  const [timeOfDay, startedAt, utcOffsetMinutes] = useWatch({
    control: form.control,
    name: ['conditions.timeOfDay', 'startedAt', 'utcOffsetMinutes'],
  });
  const localTime = getLocalTime({ startedAt, utcOffsetMinutes });
  const suggestion = suggestTimeOfDay(timeOfDay, localTime);
  if (!suggestion) return null;

  return (
    <Notice
      icon="bulb-outline"
      message={`The time of day says ${TIME_OF_DAY_LABELS[timeOfDay]}, but this session starts at ${formatClockTime(localTime)}.`}
      actionLabel={`Change to ${TIME_OF_DAY_LABELS[suggestion]}`}
      onAction={() => form.setValue('conditions.timeOfDay', suggestion)}
    />
  );
}

import { assert, constantFrom, integer, property } from 'fast-check';
import { getLocalTime, listRecentMonths, moveStart } from '../../src/domain/sessionTime';
import { suggestTimeOfDay } from '../../src/domain/timeOfDay';
import { createTestClock } from '../support/testClock';

const parseLocalTime = (text) => Date.parse(`${text}Z`);

function createClockIn(timeZone) {
  const clock = createTestClock();
  clock.setTimeZone(timeZone);
  return clock;
}

describe('moveStart', () => {
  const newYorkWinterStart = { startedAt: Date.parse('2026-03-07T15:00-05:00'), utcOffsetMinutes: -300 };

  test.each([
    ['2026-03-09T15:00', -240],
    ['2026-03-08T01:30', -300],
    ['2026-03-08T03:30', -240],
    ['2026-11-01T02:30', -300],
  ])('in the zone of the clock, %s has the offset %d', (localText, utcOffsetMinutes) => {
    const start = moveStart(newYorkWinterStart, parseLocalTime(localText), createClockIn('America/New_York'));

    expect(start.utcOffsetMinutes).toBe(utcOffsetMinutes);
  });

  test('a start from another zone keeps its offset', () => {
    const start = moveStart(newYorkWinterStart, parseLocalTime('2026-03-06T15:00'), createClockIn('America/Chicago'));

    expect(start).toEqual({ startedAt: Date.parse('2026-03-06T15:00-05:00'), utcOffsetMinutes: -300 });
  });

  test('the result always shows the chosen local time', () => {
    const time = integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) });
    const timeZone = constantFrom('America/Denver', 'Australia/Lord_Howe', 'Asia/Kathmandu');
    assert(
      property(time, time, timeZone, (startedAt, localTime, timeZoneName) => {
        const clock = createClockIn(timeZoneName);
        const start = { startedAt, utcOffsetMinutes: clock.getUtcOffsetMinutes(startedAt) };

        expect(getLocalTime(moveStart(start, localTime, clock))).toBe(localTime);
      }),
    );
  });
});

test('listRecentMonths ends with the current month and crosses the new year', () => {
  expect(listRecentMonths(parseLocalTime('2027-01-31T23:59'), 2)).toEqual([
    { startTime: Date.UTC(2026, 11), endTime: Date.UTC(2027, 0) },
    { startTime: Date.UTC(2027, 0), endTime: Date.UTC(2027, 1) },
  ]);
});

describe('suggestTimeOfDay', () => {
  test.each([
    ['dawn', '15:00', 'afternoon'],
    ['midday', '23:30', 'night'],
    ['night', '09:00', 'morning'],
    ['dawn', '08:15', null],
    ['dusk', '16:00', null],
    ['night', '02:00', null],
    [null, '15:00', null],
  ])('%s at %s gives %s', (timeOfDay, clockText, suggestion) => {
    expect(suggestTimeOfDay(timeOfDay, parseLocalTime(`2026-06-01T${clockText}`))).toBe(suggestion);
  });

  test('no suggestion is contradicted in turn', () => {
    for (let hour = 0; hour < 24; hour++) {
      const localTime = Date.UTC(2026, 5, 1, hour);
      const suggestion = suggestTimeOfDay('dawn', localTime) ?? suggestTimeOfDay('dusk', localTime);

      expect(suggestion).toEqual(expect.any(String));
      expect(suggestTimeOfDay(suggestion, localTime)).toBeNull();
    }
  });
});

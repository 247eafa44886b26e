import { assert, integer, option, property } from 'fast-check';
import { stepCount, suggestBiteCount } from '../../src/domain/counts';
import { createDurationValue, formatDuration, parseDurationValue } from '../../src/domain/duration';
import { MAX_DURATION_MINUTES } from '../../src/domain/limits';
import { createSessionValues, parseSessionValues } from '../../src/domain/sessionForm';
import { buildRig, buildSession } from '../support/builders';

const COUNT_MESSAGE = 'Enter a whole number from 0 to 9,999.';
const rigId = buildRig().id;

const parseWith = (changes) => parseSessionValues({ ...createSessionValues(buildSession(rigId), 'ft'), ...changes });

test('untouched form values give the same session', () => {
  const session = buildSession(rigId, {
    durationMinutes: 150,
    catches: 2,
    bites: 5,
    misses: 3,
    catchNotes: '2 pike',
    notes: 'Slow retrieve',
    conditions: { clarity: 'muddy', depthM: 3.333 },
  });

  expect(parseSessionValues(createSessionValues(session, 'ft'))).toEqual({ session, issues: [] });
});

test('a missing confidence and too many misses are reported together', () => {
  const { issues } = parseWith({ confidence: null, misses: '1' });

  expect(issues.map(({ path }) => path)).toEqual(['confidence', 'misses']);
});

describe('counts', () => {
  test.each([
    ['3', 3],
    [' 3 ', 3],
    ['03', 3],
    ['', 0],
    ['1,200', 1200],
    ['1 200', 1200],
    ['１２', 12],
    ['١٢', 12],
    ['۱۲', 12],
    ['9999', 9999],
  ])('%j is %d', (text, count) => {
    expect(parseWith({ catches: text })).toMatchObject({ session: { catches: count }, issues: [] });
  });

  test.each(['-1', '2.5', '2,5', '1.200', '2-3', '1 2', 'two', '1e3', '0x10', '10000', '9'.repeat(400)])(
    '%j is refused with the rule',
    (text) => {
      expect(parseWith({ catches: text }).issues[0]).toEqual({ path: 'catches', message: COUNT_MESSAGE });
    },
  );

  test.each([
    ['0', -1, '0'],
    ['', 1, '1'],
    ['07', 1, '8'],
    ['9999', 1, '9999'],
    ['two', 1, '1'],
  ])('stepCount(%j, %d) is %j', (text, step, expectedText) => {
    expect(stepCount(text, step)).toBe(expectedText);
  });

  test.each([
    [{ catches: '2', bites: '2', misses: '1' }, 3],
    [{ catches: '2', bites: '3', misses: '1' }, null],
    [{ catches: 'two', bites: '0', misses: '1' }, null],
    [{ catches: '9999', bites: '0', misses: '1' }, null],
  ])('suggestBiteCount(%j) is %j', (counts, expectedCount) => {
    expect(suggestBiteCount(counts)).toBe(expectedCount);
  });
});

describe('duration', () => {
  test.each([
    ['', ' ', null],
    ['2', '30', 150],
    ['1.5', '', 90],
    ['1,5', '', 90],
    ['.5', '', 30],
    ['١٫٥', '', 90],
    ['', '90', 90],
    ['168', '', 10080],
  ])('%j hours and %j minutes give %j', (hoursText, minutesText, durationMinutes) => {
    expect(parseWith({ duration: { hoursText, minutesText } })).toMatchObject({
      session: { durationMinutes },
      issues: [],
    });
  });

  test.each([
    ['0', '0', 'Enter a time from 1 minute to 7 days.'],
    ['168', '1', 'Enter a time from 1 minute to 7 days.'],
    ['2:30', '', 'Enter the hours as one number, such as 2 or 1.5.'],
    ['-1', '', 'Enter the hours as one number, such as 2 or 1.5.'],
    ['1', '7.5', 'Enter the minutes as a whole number, such as 30.'],
  ])('%j hours and %j minutes are refused', (hoursText, minutesText, message) => {
    expect(parseWith({ duration: { hoursText, minutesText } }).issues).toEqual([{ path: 'duration', message }]);
  });

  test('every duration survives the form', () => {
    assert(
      property(option(integer({ min: 1, max: MAX_DURATION_MINUTES })), (durationMinutes) => {
        expect(parseDurationValue(createDurationValue(durationMinutes))).toEqual({ durationMinutes });
      }),
    );
  });

  test('formatDuration leaves out a part that is 0', () => {
    expect([150, 120, 45].map(formatDuration)).toEqual(['2 h 30 min', '2 h', '45 min']);
  });
});

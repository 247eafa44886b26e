import { formatHookRate, formatRatio } from '../../src/domain/figures';

test.each([
  [3, 3, '1.0'],
  [23, 20, '1.2'],
  [29, 20, '1.5'],
  [1, 4, '0.3'],
  [149, 1000, '0.1'],
  [0, 0, '–'],
])('formatRatio(%d, %d) is %s', (numerator, denominator, expected) => {
  expect(formatRatio(numerator, denominator)).toBe(expected);
});

test.each([
  [{ sessionCount: 2, catchCount: 1, biteCount: 8 }, '13%'],
  [{ sessionCount: 2, catchCount: 0, biteCount: 0 }, 'n/a'],
  [{ sessionCount: 0, catchCount: 0, biteCount: 0 }, '–'],
])('formatHookRate(%j) is %s', (totals, expected) => {
  expect(formatHookRate(totals)).toBe(expected);
});

import { calculateRetryDelayMs } from '../../src/services/sync/backoff';

test('the retry delay doubles with each failure', () => {
  expect([1, 2, 3, 4].map((failureCount) => calculateRetryDelayMs(failureCount, 0))).toEqual([1000, 2000, 4000, 8000]);
});

test('jitter adds up to the delay again', () => {
  expect([0, 0.5, 0.999].map((randomNumber) => calculateRetryDelayMs(1, randomNumber))).toEqual([1000, 1500, 1999]);
});

test('the retry delay never exceeds five minutes', () => {
  expect(calculateRetryDelayMs(5000, 0.999999999)).toBe(300000);
});

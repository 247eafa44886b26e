import { simulateRun } from '../simulation/simulateRun';
import { setUpSyncTestBed } from '../support/syncTestBed';

const testBed = setUpSyncTestBed();

test.each([1, 2, 3, 4, 5])('the devices of seed %i end equal and have lost nothing', async (seed) => {
  expect((await simulateRun(testBed.server, seed)).error).toBeNull();
});

test('a seed gives the same trace each time', async () => {
  const { trace } = await simulateRun(testBed.server, 6);

  expect((await simulateRun(testBed.server, 6)).trace).toEqual(trace);
});

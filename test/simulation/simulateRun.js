import { createSeededRandom } from '../../dev/seededRandom';
import { createTestAccount, readSyncMetadata } from '../support/syncDevices';
import { assertNothingIsLost, syncUntilStable } from './finalChecks';
import { copyHoldings, createModel } from './model';
import { editNotebook } from './notebookSteps';
import { saveSnapshot } from './serverSteps';
import { createSimulatedDevice } from './simulatedDevice';
import { STEPS } from './steps';
import { signInDevice, switchAccount, syncDevice } from './syncSteps';

const DEVICE_NAMES = ['A', 'B', 'C'];
const ACCOUNT_COUNT = 2;
const STEP_COUNT = 40;
const INITIAL_EDIT_COUNT = 5;
/** Each run omits some steps, so that the others meet more often and no fault hides behind another. */
const STEP_INCLUSION_PROBABILITY = 0.65;
/** Simulated time advances by this much with each line of the trace. */
const TICK_MS = 50;

function createSimulation(server, seed) {
  const random = createSeededRandom(seed);
  let markerCount = 0;

  const simulation = {
    server,
    random,
    model: createModel(),
    time: Date.now(),
    trace: [],
    devices: [],
    accounts: Array.from({ length: ACCOUNT_COUNT }, () => ({
      ...createTestAccount(),
      ...copyHoldings(),
      restoreCount: 0,
    })),
    backups: [],
    delayedRequests: [],
    hasLargeRigs: false,
    lastWrittenId: null,

    /** Returns a text that no other write of this run contains. */
    createMarker: () => `marker ${++markerCount}`,

    log(line) {
      simulation.time += TICK_MS;
      simulation.trace.push(line);
    },

    pickWeighted(items) {
      let remainingWeight = random.getNumber() * items.reduce((sum, { weight }) => sum + weight, 0);
      return items.find(({ weight }) => (remainingWeight -= weight) < 0) ?? items.at(-1);
    },
  };
  return simulation;
}

/** Creates both accounts through the first device, which ends signed in to the first. */
async function createAccounts(simulation) {
  const [device] = simulation.devices;
  for (const account of [...simulation.accounts].reverse()) {
    await switchAccount(simulation, device, account);
    account.id = await readSyncMetadata(device.services, 'accountId');
    await saveSnapshot(simulation, device);
  }
}

/** Gives the devices some records in common. In half of the runs the last device signs in only later. */
async function shareInitialRecords(simulation) {
  const { devices, random } = simulation;
  for (let index = 0; index < INITIAL_EDIT_COUNT; index++) await editNotebook(simulation, devices[0]);
  await syncDevice(simulation, devices[0]);
  for (const device of devices.slice(1, random.getInteger(2, 3))) await signInDevice(simulation, device);
}

async function performSteps(simulation) {
  const steps = STEPS.filter(
    ({ isInEveryRun }) => isInEveryRun || simulation.random.getNumber() < STEP_INCLUSION_PROBABILITY,
  );
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const device = simulation.random.pickItem(simulation.devices);
    const step = simulation.pickWeighted(steps);
    simulation.log(`step ${stepIndex}: ${device.name} ${step.name}`);
    await step.perform(simulation, device);
  }
}

/**
 * Runs the random steps of one seed on three devices and two new accounts, then the final checks.
 * @returns {Promise<{ trace: string[], error: Error | null }>} a seed always gives the same trace
 */
export async function simulateRun(server, seed) {
  const simulation = createSimulation(server, seed);
  const { devices, trace } = simulation;
  let error = null;
  for (const name of DEVICE_NAMES) devices.push(await createSimulatedDevice(simulation, name));
  const newDevice = await createSimulatedDevice(simulation, 'new');

  try {
    await createAccounts(simulation);
    await shareInitialRecords(simulation);
    await performSteps(simulation);
    simulation.log('final syncs');
    await syncUntilStable(simulation);
    await signInDevice(simulation, newDevice);
    await assertNothingIsLost(simulation, newDevice);
  } catch (runError) {
    error = runError;
  }
  for (const device of [...devices, newDevice]) await device.close().catch((closeError) => (error = closeError));
  return { trace, error };
}

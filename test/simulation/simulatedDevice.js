import { setPremium } from '../../dev/fakes/fakeBilling';
import { createSeededRandom } from '../../dev/seededRandom';
import { createApi } from '../../src/api/createApi';
import { parseContent } from '../../src/domain/records';
import { openApp } from '../../src/openApp';
import { createJsonResponse, parseJsonBody, startFaultProxy } from '../support/faultProxy';
import { createSyncDevice, pullAllRecords } from '../support/syncDevices';
import { createKillableProcess } from './killableProcess';
import { copyHoldings } from './model';

/** Puts the simulated time in a response, so that no version depends on how fast the run executes. */
function replaceServerTime(request, response, serverTime) {
  if (response?.status !== 200 || !request.path.startsWith('/sync/')) return response;
  return createJsonResponse(200, { ...parseJsonBody(response), serverTime });
}

/** Creates one phone: the real services on their own SQLite file, behind their own proxy. */
export async function createSimulatedDevice(simulation, name) {
  const proxy = await startFaultProxy(simulation.server.url);
  const testDevice = createSyncDevice(proxy.url);
  const { adapters } = testDevice;
  adapters.crypto.createUuid = createSeededRandom(simulation.random.getInteger(0, 2 ** 32 - 1)).createUuid;
  adapters.clock.now = () => simulation.time + device.clockErrorMs;
  let appProcess;

  const device = {
    ...copyHoldings(),
    name,
    directory: testDevice.directory,
    network: adapters.network,
    services: null,
    account: simulation.accounts[0],
    clockErrorMs: 0,
    /** Whether the app's corrected time may differ from the server's. */
    hasClockError: false,
    /** @type {import('../support/faultProxy').Handler | null} */
    handleRequest: null,

    /** Returns the live records of the device's account, read directly from the server with the device's token. */
    async fetchServerRecords() {
      const token = proxy.requests.at(-1).headers.authorization.replace('Bearer ', '');
      const api = createApi({ apiUrl: simulation.server.url }, async () => token);
      const records = await pullAllRecords(api);
      const liveRecords = records.filter(({ deletedAt }) => deletedAt === null);
      return liveRecords.map((record) => ({ ...record, content: parseContent(record.type, record.content) }));
    },

    async launch() {
      appProcess = createKillableProcess(adapters);
      device.services = await openApp(appProcess.adapters);
    },

    /** Runs task, kills the app after callCount storage calls, and launches it again. */
    async killDuring(callCount, task) {
      await appProcess.runUntilKilled(callCount, task);
      await device.launch();
    },

    async close() {
      await testDevice.close();
      await proxy.close();
    },
  };

  proxy.setHandler((request, forwardRequest) => {
    const forward = async () => replaceServerTime(request, await forwardRequest(), simulation.time);
    const isSyncRequest = !request.path.startsWith('/auth/');
    return isSyncRequest && device.handleRequest ? device.handleRequest(request, forward) : forward();
  });
  await device.launch();
  await setPremium(device.services, true, device.account.purchaseRef);
  return device;
}

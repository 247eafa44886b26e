import assert from 'node:assert/strict';
import { readLiveRecords, readRecords } from '../support/syncDevices';
import { addHoldings, copyHoldings } from './model';
import { deliverDelayedRequests } from './serverSteps';
import { followStatus, goOnline, switchAccount } from './syncSteps';

const MAX_ROUND_COUNT = 10;

async function describeDevice({ services }) {
  const { status, pendingCount, rejectedCount } = services.stores.sync.getState();
  const records = await readRecords(services);
  return {
    state: { status, pendingCount, rejectedCount },
    versions: records.map(({ writeId }) => writeId),
    fileHashes: await services.photos.listFileHashes(),
  };
}

/** Brings every device to the first account, and syncs them in turn until a round changes nothing. */
export async function syncUntilStable(simulation) {
  const { devices, accounts } = simulation;
  await deliverDelayedRequests(simulation);
  goOnline(simulation);
  for (const device of devices.filter(({ account }) => account !== accounts[0])) {
    await switchAccount(simulation, device, accounts[0]);
  }

  let previousDescription = null;
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex++) {
    for (const device of devices) await followStatus(simulation, device, false);
    const description = JSON.stringify(await Promise.all(devices.map(describeDevice)));
    if (description === previousDescription) return;
    previousDescription = description;
  }
  assert.fail(`Devices still change after ${MAX_ROUND_COUNT} rounds of syncs`);
}

async function assertDeviceIsComplete({ model }, device, expectedRecords, heldHashes) {
  const { state } = await describeDevice(device);
  assert.deepEqual(state, { status: 'idle', pendingCount: 0, rejectedCount: 0 }, `Device ${device.name} is not synced`);
  assert.deepEqual(await readLiveRecords(device.services), expectedRecords, `Device ${device.name} has diverged`);

  for (const { id, content } of expectedRecords.filter(({ type }) => type === 'photo')) {
    if (!model.isFileRequired(heldHashes, content.contentHash)) continue;
    assert.ok(
      await device.services.photos.readFile(content.contentHash),
      `Device ${device.name} lacks the file of ${id}`,
    );
  }
}

/** Asserts that the devices equal each other and a new device, and that they have lost nothing. */
export async function assertNothingIsLost(simulation, newDevice) {
  const { model, devices, accounts } = simulation;
  const holdings = copyHoldings(accounts[0]);
  devices.forEach((device) => addHoldings(holdings, device));

  const records = await readLiveRecords(newDevice.services);
  for (const device of devices) await assertDeviceIsComplete(simulation, device, records, holdings.heldHashes);

  model.assertNoWriteIsLost(holdings.heldWrites, records, 'the final notebook');

  for (const { type, id, content } of records.filter(({ type }) => type !== 'rig')) {
    const hasLiveRig = records.some((record) => record.id === content.rigId);
    assert.ok(hasLiveRig, `Live ${type} ${id} is hidden, because rig ${content.rigId} is not live`);
  }
}

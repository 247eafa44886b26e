// The steps that change one notebook. Each takes (simulation, device).
import fs from 'node:fs';
import path from 'node:path';
import { readRecords } from '../support/syncDevices';
import { copyHoldings } from './model';
import { NOTEBOOK_ACTIONS } from './notebookActions';

const MAX_SAVE_CALL_COUNT = 20;
const REPEAT_PROBABILITY = 0.5;

/** Runs task(records), and returns the records that it wrote. */
async function observeWrites(device, task) {
  const records = await readRecords(device.services);
  await task(records);
  const isUnchanged = (record) => records.some(({ id, writeId }) => id === record.id && writeId === record.writeId);
  return (await readRecords(device.services)).filter((record) => !isUnchanged(record));
}

function addWrite(simulation, device, record) {
  const write = simulation.model.addWrite(device, record);
  simulation.lastWrittenId = record.id;
  simulation.log(`  write ${write.index}: ${write.isLive ? 'save' : 'delete'} ${write.type} ${write.id}`);
  return write;
}

function performRandomAction(simulation, device, records) {
  // Conflicts need several writes of one record, so the last written one is often the only candidate.
  const lastRecords = records.filter(({ id }) => id === simulation.lastWrittenId);
  const isRepeat = lastRecords.length > 0 && simulation.random.getNumber() < REPEAT_PROBABILITY;
  const candidates = isRepeat ? lastRecords : records;
  const possibleActions = NOTEBOOK_ACTIONS.filter(({ isTarget }) => !isTarget || candidates.some(isTarget));
  const { perform, isTarget } = simulation.pickWeighted(possibleActions);
  const target = isTarget && simulation.random.pickItem(candidates.filter(isTarget));
  simulation.log(`  ${device.name} ${perform.name}`);
  return perform({ simulation, device, services: device.services, records, target });
}

/** Performs a random action of the angler, by default without interruption. */
export async function editNotebook(simulation, device, runAction = (task) => task()) {
  const writtenRecords = await observeWrites(device, (records) =>
    runAction(() => performRandomAction(simulation, device, records)),
  );
  for (const record of writtenRecords) device.heldWrites.add(addWrite(simulation, device, record));
}

/** Kills the app at a random storage call of an action. */
export function killDuringEdit(simulation, device) {
  const callCount = simulation.random.getInteger(0, MAX_SAVE_CALL_COUNT);
  return editNotebook(simulation, device, (task) => device.killDuring(callCount, task));
}

/** Tells the model that a device's notebook is erased, along with its clock offset. */
export function forgetNotebook(device) {
  Object.assign(device, copyHoldings());
  device.hasClockError ||= device.clockErrorMs !== 0;
}

/** Signs out and erases the notebook, as Settings does. */
export async function deleteAllData(simulation, device) {
  forgetNotebook(device);
  await device.services.sync.signOut();
  await device.services.deletion.eraseNotebook();
}

/** Saves a backup file that any device may restore later. */
export async function createBackup(simulation, device) {
  const filePath = path.join(device.directory, `backup-${simulation.backups.length}`);
  fs.copyFileSync((await device.services.backup.createBackup()).uri, filePath);
  const writeIds = (await readRecords(device.services)).map(({ writeId }) => writeId);
  simulation.backups.push({ filePath, writeIds });
}

/** Restores any device's backup, and recovers a random part of what this device has deleted since. */
export async function restoreBackup(simulation, device) {
  const { model, random, backups } = simulation;
  if (backups.length === 0) return;
  const { filePath, writeIds } = random.pickItem(backups);
  const { backup } = device.services;
  const { recoverableItems } = await backup.previewRestore(filePath);
  const recoveredIds = recoverableItems.map(({ id }) => id).filter(() => random.getNumber() < 0.5);

  for (const record of await observeWrites(device, () => backup.restoreBackup(filePath, { recoveredIds }))) {
    const isRecovered = !writeIds.includes(record.writeId);
    if (isRecovered) device.heldWrites.add(addWrite(simulation, device, record));
    // With a wrong clock, a copy from a backup gets another time, so it may win or lose against any other write.
    else if (device.hasClockError || model.hasClockError(record.id)) addWrite(simulation, device, record);
    else device.heldWrites.add(model.findOriginalWrite(record));
  }
}

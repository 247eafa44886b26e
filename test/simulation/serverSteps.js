// The steps that happen on the server, to the account of a device. Each takes (simulation, device).
import { millisecondsInDay } from 'date-fns/constants';
import { TOMBSTONE_RETENTION_DAYS } from '../../src/domain/limits';
import { copyHoldings } from './model';

/** Long enough for a tombstone from a clock that is two days ahead. */
const EXPIRY_DURATION_MS = (TOMBSTONE_RETENTION_DAYS + 3) * millisecondsInDay;

export const expireTokens = ({ server }, { account }) => server.expireTokens(account.id);

export async function deliverDelayedRequests({ delayedRequests }) {
  for (const forward of delayedRequests.splice(0)) await forward();
}

/** Expires the tombstones on the server, and on those devices that the angler happens to open at that time. */
export async function expireTombstones(simulation, { account }) {
  await deliverDelayedRequests(simulation);
  simulation.model.expireTombstones();
  await simulation.server.purgeTombstones(account.id);

  for (const device of simulation.devices.filter(() => simulation.random.getNumber() < 0.5)) {
    simulation.log(`  ${device.name} purges its tombstones`);
    device.clockErrorMs += EXPIRY_DURATION_MS;
    await device.services.deletion.purgeExpiredTombstones();
    device.clockErrorMs -= EXPIRY_DURATION_MS;
  }
}

export async function restartServer({ server }) {
  await server.kill();
  await server.start();
}

export async function saveSnapshot({ server }, { account }) {
  await server.saveSnapshot(account.id);
  account.snapshot = copyHoldings(account);
}

export async function restoreSnapshot({ server }, { account }) {
  await server.restoreSnapshot(account.id);
  Object.assign(account, copyHoldings(account.snapshot));
  account.restoreCount += 1;
}

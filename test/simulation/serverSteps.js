// The steps that happen on the server, to the account of a device. Each takes (simulation, device).
import { millisecondsInDay } from 'date-fns/constants';
import { TOMBSTONE_RETENTION_DAYS } from '../../src/domain/limits';
import { copyHoldings } from './model';

/** Long enough for a tombstone from a clock that is two days ahead. */
const EXPIRY_DURATION_MS = (TOMBSTONE_RETENTION_DAYS + 3) * millisecondsInDay;

/** Expires the tokens of every device of the account. */
export const expireTokens = ({ server }, { account }) => server.expireTokens(account.id);

/** Lets the requests that devices gave up on reach the server. */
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

/** Kills the server process and starts it again. */
export async function restartServer({ server }) {
  await server.kill();
  await server.start();
}

/** Backs up the account on the server. */
export async function saveSnapshot({ server }, { account }) {
  await server.saveSnapshot(account.id);
  account.snapshot = copyHoldings(account);
}

/** Restores the account from its last snapshot, which loses what the server received since. */
export async function restoreSnapshot({ server }, { account }) {
  await server.restoreSnapshot(account.id);
  Object.assign(account, copyHoldings(account.snapshot));
  account.restoreCount += 1;
}

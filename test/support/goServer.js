// Runs the Go dev server (server/dev/README.md) on loopback, with a database that exists only for this server.
import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const HOST = '127.0.0.1';
const READINESS_TIMEOUT_MS = 60000;
const READINESS_INTERVAL_MS = 20;

/** The timeout for a test hook that calls startGoServer. A cold Go build takes minutes. */
export const GO_SERVER_START_TIMEOUT_MS = 600000;

async function findFreePort() {
  const listener = net.createServer().listen(0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

function createDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432');
  url.pathname = `retie_test_${randomUUID().replaceAll('-', '')}`;
  return url.href;
}

const isRunning = (child) => child.exitCode === null && child.signalCode === null;

async function waitUntilReady(url, child) {
  const deadline = Date.now() + READINESS_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const response = await fetch(`${url}/readyz`).catch(() => null);
    if (response?.ok) return;
    await sleep(READINESS_INTERVAL_MS);
  }
  child.kill('SIGKILL');
  throw new Error(`Go server did not become ready: url=${url} exitCode=${child.exitCode}`);
}

async function startInstance(binaryPath, environment) {
  const port = await findFreePort();
  const url = `http://${HOST}:${port}`;
  let child;

  async function start() {
    const env = { ...process.env, HOST, PORT: port, LOG_LEVEL: 'error', ...environment };
    child = spawn(binaryPath, { env, stdio: ['ignore', 'ignore', 'inherit'] });
    await waitUntilReady(url, child);
  }

  async function sendSignal(signalName) {
    if (!isRunning(child)) return;
    child.kill(signalName);
    await once(child, 'exit');
  }

  await start();
  return {
    url,
    /** Starts the process again after `kill`, on the same port and data. */
    start,
    /** Ends the process as a crash would. */
    kill: () => sendSignal('SIGKILL'),
    stop: () => sendSignal('SIGTERM'),
    isRunning: () => isRunning(child),
  };
}

function createControls(url) {
  async function sendRequest(method, route) {
    const response = await fetch(`${url}/dev/${route}`, { method });
    if (!response.ok) throw new Error(`${method} /dev/${route} failed: ${response.status} ${await response.text()}`);
    return response;
  }
  const createAccountAction = (action) => (accountId) => sendRequest('POST', `accounts/${accountId}/${action}`);

  return {
    /** Returns the last sign-in code sent to email. */
    async getCode(email) {
      const response = await sendRequest('GET', `code?email=${encodeURIComponent(email)}`);
      return (await response.json()).code;
    },
    expireTokens: createAccountAction('expire-tokens'),
    purgeTombstones: createAccountAction('purge-tombstones'),
    lapseSubscription: createAccountAction('lapse-subscription'),
    saveSnapshot: createAccountAction('snapshot'),
    restoreSnapshot: createAccountAction('restore'),
  };
}

/**
 * Builds and starts the server. The result has `url`, `kill()`, `start()`, `getCode(email)`, the other control routes
 * as functions of an accountId, `addInstance()` and `stop()`.
 * @param {Record<string, string>} [environment] further variables, such as QUOTA_RECORD_COUNT
 */
export async function startGoServer(environment = {}) {
  const buildDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'retie-server-'));
  const binaryPath = path.join(buildDirectory, 'dev-server');
  await promisify(execFile)('go', ['build', '-o', binaryPath, './dev'], { cwd: SERVER_DIRECTORY });

  const sharedEnvironment = { DATABASE_URL: createDatabaseUrl(), ...environment };
  const primaryInstance = await startInstance(binaryPath, { ...sharedEnvironment, DROP_DATABASE_AT_EXIT: 'true' });
  const addedInstances = [];

  return {
    ...primaryInstance,
    ...createControls(primaryInstance.url),

    /** Starts another instance on the same database and another port. */
    async addInstance() {
      addedInstances.push(await startInstance(binaryPath, sharedEnvironment));
      return addedInstances.at(-1);
    },

    /** Stops every instance and removes the database, the Redis keys and the files. */
    async stop() {
      await Promise.all(addedInstances.map((instance) => instance.kill()));
      // Only an orderly exit of the primary instance removes the data.
      if (!primaryInstance.isRunning()) await primaryInstance.start();
      await primaryInstance.stop();
      fs.rmSync(buildDirectory, { recursive: true });
    },
  };
}

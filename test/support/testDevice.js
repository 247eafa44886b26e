// A test device is a set of adapters on a temporary directory, with real SQLite and real files.
import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createFakeBilling, setPremium } from '../../dev/fakes/fakeBilling';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createScriptedPhotoPicker } from '../../dev/fakes/scriptedPhotoPicker';
import { openApp } from '../../src/openApp';
import { createNodeFiles } from './nodeFiles';
import { openNodeDatabase } from './nodeSqlite';
import { createTestClock } from './testClock';

const JPEG_BYTES = fs.readFileSync(path.join(__dirname, 'photo.jpg'));
const openDevices = new Set();

const doNothing = () => {};

/** Returns a valid JPEG that differs for each text, which it holds in a comment segment. */
export function createJpegBytes(text = randomUUID()) {
  const comment = Buffer.from(text);
  const segmentHeader = Buffer.from([0xff, 0xfe, (comment.length + 2) >> 8, (comment.length + 2) & 0xff]);
  return new Uint8Array(Buffer.concat([JPEG_BYTES.subarray(0, 2), segmentHeader, comment, JPEG_BYTES.subarray(2)]));
}

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createFakeAppState() {
  const listeners = new Set();
  return {
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitForeground: () => listeners.forEach((listener) => listener()),
  };
}

function createMediaAdapters(files) {
  async function writeTemporaryFile(bytes) {
    const uri = `${files.getCacheDirectory()}Media/${randomUUID()}`;
    await files.writeBytes(uri, bytes);
    return uri;
  }
  const pickPhoto = async () => ({ isDenied: false, uris: [await writeTemporaryFile(createJpegBytes())] });

  return {
    imageCacheDirectoryNames: ['Media'],
    photoPicker: createScriptedPhotoPicker({ takePhoto: pickPhoto, pickFromLibrary: pickPhoto }),
    documentPicker: { pickFile: async () => null },
    printer: { printToFile: (html) => writeTemporaryFile(Buffer.from(html)) },
    images: {
      async saveAsJpeg(uri) {
        const bytes = await files.readBytes(uri);
        if (bytes[0] !== JPEG_BYTES[0]) throw new Error(`File is not a JPEG: uri=${uri}`);
        return writeTemporaryFile(bytes);
      },
    },
  };
}

/** Creates a device with an empty notebook. `shares` lists what went to the share sheet: `{ uris }` or `{ text }`. */
export function createTestDevice(adapterOverrides = {}) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'retie-test-'));
  const databasePath = path.join(directory, 'notebook.db');
  const files = createNodeFiles(directory);
  const shares = [];
  let connection = null;

  const adapters = {
    appVersion: '1.0.0',
    platformName: 'ios',
    apiUrl: null,
    // A second launch first closes the earlier connection, as the end of a process would.
    async openDatabase() {
      await connection?.close();
      connection = openNodeDatabase(databasePath);
      return connection;
    },
    files,
    ...createMediaAdapters(files),
    sharing: {
      shareText: async (text) => shares.push({ text }),
      shareFile: async (uri) => shares.push({ uris: [uri] }),
    },
    shareFiles: async (uris) => shares.push({ uris }),
    crypto: { createUuid: randomUUID, hashSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex') },
    billing: createFakeBilling({ storage: createMemoryStorage(), createUuid: randomUUID }),
    network: createFakeNetwork(),
    secureStorage: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
    clock: createTestClock(),
    appState: createFakeAppState(),
    locale: { getDefaultDepthUnit: () => 'ft', uses24HourClock: () => false },
    haptics: { notifySuccess: doNothing, notifySelection: doNothing },
    getRandomNumber: Math.random,
    useKeepAwake: doNothing,
    openSettings: doNothing,
    hideSplashScreen: doNothing,
    ...adapterOverrides,
  };

  const device = {
    adapters,
    directory,
    databasePath,
    shares,
    async close() {
      openDevices.delete(device);
      await connection?.close();
      fs.rmSync(directory, { recursive: true, force: true });
    },
  };
  openDevices.add(device);
  return device;
}

/** Opens the services on a device, as a launch does, but starts no background work. */
export async function openTestServices({ isPremium = false, device = createTestDevice() } = {}) {
  const services = await openApp(device.adapters);
  if (isPremium) await setPremium(services, true);
  return services;
}

/** Closes every open device and removes its directory. */
export async function closeTestDevices() {
  for (const device of [...openDevices]) await device.close();
}

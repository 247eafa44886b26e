// The files adapter on the browser's origin private file system. Pickers return blob: and data: URIs, which it can read.

const ROOT_URI = 'opfs:/';
const objectUrlsByUri = new Map();

function splitUri(uri) {
  const names = uri.slice(ROOT_URI.length).split('/').filter(Boolean);
  return { directoryNames: names.slice(0, -1), name: names.at(-1) };
}

async function openParent(uri, create) {
  let directory = await navigator.storage.getDirectory();
  for (const name of splitUri(uri).directoryNames) directory = await directory.getDirectoryHandle(name, { create });
  return directory;
}

const openFile = async (uri, create) => (await openParent(uri, create)).getFileHandle(splitUri(uri).name, { create });

async function readBlob(uri) {
  return uri.startsWith(ROOT_URI) ? (await openFile(uri, false)).getFile() : (await fetch(uri)).blob();
}

const convertToBytes = async (blob) => new Uint8Array(await blob.arrayBuffer());

const returnIfNotFound = (value) => (error) => {
  if (error.name !== 'NotFoundError') throw error;
  return value;
};

async function createObjectUrl(uri) {
  const blob = await readBlob(uri);
  if (!objectUrlsByUri.has(uri)) objectUrlsByUri.set(uri, URL.createObjectURL(new Blob([await blob.arrayBuffer()])));
  return objectUrlsByUri.get(uri);
}

async function listNames(directoryUri) {
  const directory = await (await openParent(directoryUri, false)).getDirectoryHandle(splitUri(directoryUri).name);
  return Array.fromAsync(directory.keys());
}

async function removeEntry(uri) {
  objectUrlsByUri.delete(uri);
  await (await openParent(uri, false)).removeEntry(splitUri(uri).name, { recursive: true });
}

/** See src/platform/files.js for each method. */
export const browserFiles = {
  getDocumentDirectory: () => `${ROOT_URI}documents/`,
  getCacheDirectory: () => `${ROOT_URI}cache/`,
  resolveUri: (uri) => createObjectUrl(uri).catch(returnIfNotFound(null)),
  listNames: (directoryUri) => listNames(directoryUri).catch(returnIfNotFound([])),
  readBytes: async (uri) => convertToBytes(await readBlob(uri)),
  remove: async (uri) => uri.startsWith(ROOT_URI) && removeEntry(uri).catch(returnIfNotFound()),

  async openWriter(uri) {
    objectUrlsByUri.delete(uri);
    return (await openFile(uri, true)).createWritable();
  },

  async writeBytes(uri, bytes) {
    const writer = await browserFiles.openWriter(uri);
    await writer.write(bytes);
    await writer.close();
  },

  async move(sourceUri, destinationUri) {
    await browserFiles.writeBytes(destinationUri, await browserFiles.readBytes(sourceUri));
    await browserFiles.remove(sourceUri);
  },

  async openReader(uri) {
    const blob = await readBlob(uri);
    return {
      size: blob.size,
      read: (offset, length) => convertToBytes(blob.slice(offset, offset + length)),
      close: async () => {},
    };
  },
};

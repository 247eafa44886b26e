import fs from 'node:fs';
import path from 'node:path';

const createParentDirectory = (filePath) => fs.mkdirSync(path.dirname(filePath), { recursive: true });

/** Creates the files adapter on a real directory. Its URIs are plain paths. */
export function createNodeFiles(rootDirectory) {
  return {
    getDocumentDirectory: () => `${rootDirectory}/documents/`,
    getCacheDirectory: () => `${rootDirectory}/cache/`,
    resolveUri: async (uri) => (fs.existsSync(uri) ? uri : null),
    listNames: async (uri) => (fs.existsSync(uri) ? fs.readdirSync(uri) : []),
    readBytes: async (uri) => new Uint8Array(fs.readFileSync(uri)),
    remove: async (uri) => fs.rmSync(uri, { recursive: true, force: true }),
    async writeBytes(uri, bytes) {
      createParentDirectory(uri);
      fs.writeFileSync(uri, bytes);
    },
    async move(sourceUri, destinationUri) {
      createParentDirectory(destinationUri);
      fs.renameSync(sourceUri, destinationUri);
    },
    async openWriter(uri) {
      createParentDirectory(uri);
      const descriptor = fs.openSync(uri, 'w');
      return {
        write: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
    async openReader(uri) {
      const descriptor = fs.openSync(uri, 'r');
      return {
        size: fs.fstatSync(descriptor).size,
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
  };
}

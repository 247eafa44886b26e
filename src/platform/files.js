import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** The directory in the cache that holds a file while writeBytes writes it. */
export const TEMPORARY_DIRECTORY_NAME = 'temporary';

const getDirectoryUri = (directory) => directory.uri.replace(/\/?$/, '/');

/** File access by URI. A directory URI ends with "/", and each write creates the missing directories. */
export const files = {
  getDocumentDirectory: () => getDirectoryUri(Paths.document),
  getCacheDirectory: () => getDirectoryUri(Paths.cache),

  /** Returns a URI that image views and other apps can load, or null if the file does not exist. */
  resolveUri: async (uri) => (new File(uri).exists ? uri : null),

  async listNames(directoryUri) {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  readBytes: async (uri) => new File(uri).bytes(),

  /** Writes a whole file. A process kill leaves no partial file at uri. */
  async writeBytes(uri, bytes) {
    const temporaryFile = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
    temporaryFile.create({ intermediates: true });
    temporaryFile.write(bytes);
    await files.move(temporaryFile.uri, uri);
  },

  async move(sourceUri, destinationUri) {
    const destination = new File(destinationUri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination, { overwrite: true });
  },

  /** Removes a file, or a directory with its content, if it exists. */
  async remove(uri) {
    const entry = uri.endsWith('/') ? new Directory(uri) : new File(uri);
    if (entry.exists) entry.delete();
  },

  /** Creates an empty file, to which `write` appends. */
  async openWriter(uri) {
    const file = new File(uri);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },

  /** Opens a file for reads of byte ranges. */
  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },
};

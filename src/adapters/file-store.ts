import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { LocalFile } from '@/adapters/file-picker';

export interface FileStore {
  getSize(file: LocalFile): Promise<number>;
  /** Returns `file` as a value for FormData. */
  toFormPart(file: LocalFile): Promise<Blob>;
  /** Copies `file` out of the cache, so that it survives a restart. */
  keepFile(file: LocalFile): Promise<LocalFile>;
  /** Returns a kept file at its current path. An iOS app update moves the app's directories. */
  locateKeptFile(file: LocalFile): LocalFile;
  deleteKeptFiles(): Promise<void>;
}

function getKeptDirectory() {
  return new Directory(Paths.document, 'kept');
}

export const fileStore: FileStore = {
  async getSize({ uri }) {
    return new File(uri).size;
  },

  async toFormPart({ uri, name, mimeType }) {
    // React Native's FormData streams this descriptor from disk, but is typed to take a Blob.
    return { uri, name, type: mimeType } as unknown as Blob;
  },

  async keepFile(file) {
    const directory = getKeptDirectory();
    directory.create({ idempotent: true });
    const source = new File(file.uri);
    const copy = new File(directory, `${randomUUID()}${source.extension}`);
    await source.copy(copy);
    return { ...file, uri: copy.uri };
  },

  locateKeptFile(file) {
    return { ...file, uri: new File(getKeptDirectory(), Paths.basename(file.uri)).uri };
  },

  async deleteKeptFiles() {
    const directory = getKeptDirectory();
    if (directory.exists) directory.delete();
  },
};

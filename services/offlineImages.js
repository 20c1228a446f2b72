import { Directory, File, Paths } from "expo-file-system";

// The system may evict the cache directory at any time, but never the document directory.
const getDirectory = () => new Directory(Paths.document, "offline-images");

/** Images kept on the device for offline use, one file per key. */
export const offlineImages = {
  /** @returns {Promise<Record<string, string>>} The URI of every stored image, by key. */
  async listUris() {
    const directory = getDirectory();
    const files = directory.exists ? directory.list() : [];
    return Object.fromEntries(files.map((file) => [file.name, file.uri]));
  },

  /**
   * @param {string} key
   * @param {Uint8Array} bytes
   * @returns {Promise<string>} The URI of the stored image.
   */
  async save(key, bytes) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, key);
    file.write(bytes);
    return file.uri;
  },

  async remove(key) {
    new File(getDirectory(), key).delete();
  }
};

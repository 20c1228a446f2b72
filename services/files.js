import { Directory, File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";

const getDownloadDirectory = () => new Directory(Paths.cache, "downloads");

/** Downloads too large for memory. They go to the cache, and leave through the share sheet. */
export const files = {
  /** @returns {Promise<number>} The free space of the device's storage. */
  async getFreeByteCount() {
    return Paths.availableDiskSpace;
  },

  /**
   * Replaces the previous download. A failed or aborted one leaves no partial file.
   *
   * @param {object} request
   * @param {string} request.url
   * @param {Record<string, string>} request.headers
   * @param {string} request.fileName The name that the share sheet shows.
   * @param {AbortSignal} request.signal
   * @param {(byteCount: number) => void} request.onProgress
   * @returns {Promise<string>} The URI of the file.
   */
  async download({ url, headers, fileName, signal, onProgress }) {
    await files.clear();
    const directory = getDownloadDirectory();
    directory.create();
    try {
      const file = await File.downloadFileAsync(url, new File(directory, fileName), {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten)
      });
      return file.uri;
    } catch (error) {
      await files.clear();
      throw error;
    }
  },

  /** Opens the share sheet, which offers saving to Files or Drive. */
  async shareZip(uri) {
    await Sharing.shareAsync(uri, { mimeType: "application/zip", UTI: "public.zip-archive" });
  },

  async clear() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  }
};

import { Directory, File, Paths } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Sharing from "expo-sharing";

const KEEP_AWAKE_TAG = "download";

const getDownloadDirectory = () => new Directory(Paths.cache, "downloads");

/** Downloads too large for memory. They go to the cache, and leave through the share sheet. */
export const files = {
  /**
   * Replaces the previous download. A failed or aborted one leaves no partial file.
   *
   * @param {object} request
   * @param {string} request.url
   * @param {Record<string, string>} request.headers
   * @param {string} request.fileName The name that the share sheet shows.
   * @param {number} request.expectedByteCount Rejects with the code "storage_full" if it won't fit.
   * @param {AbortSignal} request.signal
   * @param {(byteCount: number) => void} request.onProgress
   * @returns {Promise<string>} The URI of the file.
   */
  async download({ url, headers, fileName, expectedByteCount, signal, onProgress }) {
    await files.clear();
    if (Paths.availableDiskSpace < expectedByteCount) {
      const error = new Error(`Free space is below expectedByteCount=${expectedByteCount}`);
      throw Object.assign(error, { code: "storage_full" });
    }
    const directory = getDownloadDirectory();
    directory.create();
    // The system suspends the transfer when the screen locks.
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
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
    } finally {
      await deactivateKeepAwake(KEEP_AWAKE_TAG);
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

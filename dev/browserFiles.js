import axios from "axios";

let latestDownload = null;

/** Browser stand-in for services/files.js. Sharing saves the file as a browser download. */
export const browserFiles = {
  async download({ url, headers, fileName, signal, onProgress }) {
    await browserFiles.clear();
    const { data } = await axios.get(url, {
      headers,
      signal,
      responseType: "blob",
      onDownloadProgress: ({ loaded }) => onProgress(loaded)
    });
    latestDownload = { uri: URL.createObjectURL(data), fileName };
    return latestDownload.uri;
  },

  async shareZip(uri) {
    const link = document.createElement("a");
    link.href = uri;
    link.download = latestDownload.fileName;
    link.click();
  },

  async clear() {
    if (latestDownload) URL.revokeObjectURL(latestDownload.uri);
    latestDownload = null;
  }
};

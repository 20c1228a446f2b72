import { Directory, File, Paths } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Sharing from "expo-sharing";
import { files } from "../../services/files";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn()
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
// A file system of one directory, whose `names` are null while it does not exist.
jest.mock("expo-file-system", () => {
  class MockDirectory {
    static names = null;
    get exists() {
      return MockDirectory.names !== null;
    }
    create() {
      if (this.exists) throw new Error("The directory already exists");
      MockDirectory.names = [];
    }
    delete() {
      if (!this.exists) throw new Error("The directory does not exist");
      MockDirectory.names = null;
    }
  }
  class MockFile {
    static downloadFileAsync = jest.fn();
    constructor(directory, name) {
      this.name = name;
      this.uri = `file:///cache/downloads/${name}`;
    }
  }
  return { Directory: MockDirectory, File: MockFile, Paths: {} };
});

function startDownload(overrides) {
  return files.download({
    url: "https://crayday.test/export",
    headers: { Authorization: "Bearer token" },
    fileName: "diary.zip",
    expectedByteCount: 1000,
    onProgress: () => {},
    ...overrides
  });
}

/** As on Android, the file is created first and stays behind when the transfer fails. */
function mockTransfer(error) {
  File.downloadFileAsync.mockImplementation(async (url, file, { onProgress }) => {
    Directory.names.push(file.name);
    onProgress({ bytesWritten: 400, totalBytes: -1 });
    if (error) throw error;
    return file;
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  Directory.names = null;
  Paths.availableDiskSpace = 5000;
  mockTransfer();
});

test("download hands the headers and the abort signal to the transfer", async () => {
  const { signal } = new AbortController();

  await startDownload({ signal });

  expect(File.downloadFileAsync.mock.calls[0][2]).toMatchObject({
    headers: { Authorization: "Bearer token" },
    signal
  });
});

test("download reports the bytes written of a stream without a length", async () => {
  const onProgress = jest.fn();

  await startDownload({ onProgress });

  expect(onProgress).toHaveBeenCalledWith(400);
});

test("download replaces the previous file", async () => {
  await startDownload({ fileName: "first.zip" });

  await startDownload({ fileName: "second.zip" });

  expect(Directory.names).toEqual(["second.zip"]);
});

test("a failed download leaves no partial file", async () => {
  mockTransfer(new Error("Connection reset"));

  await expect(startDownload()).rejects.toThrow("Connection reset");

  expect(Directory.names).toBeNull();
});

test("a failed download releases the wake lock", async () => {
  mockTransfer(new Error("Connection reset"));

  await expect(startDownload()).rejects.toThrow();

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});

test("download does not start without enough free space", async () => {
  Paths.availableDiskSpace = 999;

  await expect(startDownload()).rejects.toMatchObject({ code: "storage_full" });

  expect(File.downloadFileAsync).not.toHaveBeenCalled();
});

test("shareZip shares the downloaded file as a ZIP", async () => {
  await files.shareZip(await startDownload());

  expect(Sharing.shareAsync).toHaveBeenCalledWith("file:///cache/downloads/diary.zip", {
    mimeType: "application/zip",
    UTI: "public.zip-archive"
  });
});

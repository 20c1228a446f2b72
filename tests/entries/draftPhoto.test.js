import { ImageManipulator } from "expo-image-manipulator";
import { draftPhoto } from "../../services/draftPhoto";

const mockFiles = new Map();

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" }
}));
jest.mock("expo-file-system", () => {
  const joinPath = (parts) => parts.map((part) => part.uri ?? part).join("/");
  return {
    Paths: { document: "file:///documents" },
    Directory: jest.fn((...parts) => ({
      uri: joinPath(parts),
      exists: true,
      create() {},
      delete: () =>
        [...mockFiles.keys()]
          .filter((uri) => uri.startsWith(joinPath(parts)))
          .forEach((uri) => mockFiles.delete(uri))
    })),
    File: jest.fn((...parts) => ({
      uri: joinPath(parts),
      async move(destination) {
        mockFiles.set(destination.uri, mockFiles.get(joinPath(parts)));
        mockFiles.delete(joinPath(parts));
      }
    }))
  };
});

/** Makes the manipulator decode every source to `size`, and write its options as the file. */
function mockSourceImage(size) {
  const createImage = (resizedTo) => ({
    ...size,
    release() {},
    async saveAsync(options) {
      mockFiles.set("file:///cache/output.jpg", { resizedTo, ...options });
      return { uri: "file:///cache/output.jpg" };
    }
  });
  const createContext = (resizedTo) => ({
    renderAsync: async () => createImage(resizedTo),
    resize: createContext,
    release() {}
  });
  ImageManipulator.manipulate.mockReturnValue(createContext(null));
}

beforeEach(() => mockFiles.clear());

test.each([
  [{ width: 4032, height: 3024 }, { width: 1600 }],
  [{ width: 3024, height: 4032 }, { height: 1600 }],
  [{ width: 800, height: 600 }, null]
])("a photo of %j is stored as a JPEG resized to %j", async (size, resizedTo) => {
  mockSourceImage(size);

  const key = await draftPhoto.save("ph://1");

  expect(mockFiles.get(draftPhoto.getUri(key))).toEqual({
    resizedTo,
    format: "jpeg",
    compress: 0.9
  });
});

test("only the newest photo is kept, outside the cache directory", async () => {
  mockSourceImage({ width: 800, height: 600 });
  await draftPhoto.save("ph://1");

  const key = await draftPhoto.save("ph://2");

  expect([...mockFiles.keys()]).toEqual([`file:///documents/draft-photo/${key}`]);
});

test("a photo that cannot be opened leaves the previous one in place", async () => {
  mockSourceImage({ width: 800, height: 600 });
  const key = await draftPhoto.save("ph://1");
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error("Unreadable")),
    release() {}
  });

  await expect(draftPhoto.save("ph://2")).rejects.toThrow("Unreadable");

  expect(mockFiles.has(draftPhoto.getUri(key))).toBe(true);
});

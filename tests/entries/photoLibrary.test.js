/** @jest-environment ./tests/entries/berlinEnvironment.js */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { photoLibrary } from "../../services/photoLibrary";
import { getTodayIsoDate } from "../../utils/dates";
import { addAsset, library, resetLibrary } from "./fakeMediaLibrary";

jest.mock("expo-media-library", () => require("./fakeMediaLibrary"));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}`, write() {}, delete() {} }))
}));

const DATE = "2027-01-11";
const addPhoto = (localTime) => addAsset({ creationTime: Date.parse(localTime) });
const listUris = async (date) => (await photoLibrary.listPhotos(date)).map((photo) => photo.uri);
const saveDrawings = (count) =>
  Promise.all(Array.from({ length: count }, () => photoLibrary.saveDrawing(new Uint8Array(), "a")));

function mockPickedAsset(asset) {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///picked.jpg", ...asset }] });
}

beforeEach(async () => {
  resetLibrary();
  await AsyncStorage.clear();
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ["all", "full", true],
  ["limited", "limited", true],
  ["addOnly", "denied", true],
  ["none", "denied", false],
  ["undetermined", "undetermined", false]
])("system access %s reads as %s, with canSave=%s", async (access, expectedLevel, canSave) => {
  library.access = access;

  expect(await photoLibrary.getPermission()).toBe(expectedLevel);
  expect(await photoLibrary.canSave()).toBe(canSave);
});

test("saving asks for add-only access", async () => {
  library.access = "undetermined";

  await photoLibrary.requestSavePermission();

  expect(library.access).toBe("addOnly");
});

describe("listPhotos", () => {
  test("lists the local day's photos, newest first", async () => {
    addPhoto("2027-01-10T23:59");
    const morningPhoto = addPhoto("2027-01-11T00:00");
    const eveningPhoto = addPhoto("2027-01-11T23:59");
    addPhoto("2027-01-12T00:00");

    expect(await listUris(DATE)).toEqual([eveningPhoto.id, morningPhoto.id]);
  });

  test("includes 23:30 of the 25-hour day", async () => {
    const photo = addPhoto("2027-10-31T23:30+01:00");
    addPhoto("2027-11-01T00:30+01:00");

    expect(await listUris("2027-10-31")).toEqual([photo.id]);
  });

  test("includes an Android photo without an EXIF date that was saved that day", async () => {
    const photo = addAsset({ modificationTime: Date.parse("2027-01-11T10:00") });

    expect(await listUris(DATE)).toEqual([photo.id]);
  });

  test("leaves out an older photo that was edited that day", async () => {
    addAsset({
      creationTime: Date.parse("2026-05-01T10:00"),
      modificationTime: Date.parse("2027-01-11T10:00")
    });

    expect(await listUris(DATE)).toEqual([]);
  });

  test("leaves out saved drawings", async () => {
    await saveDrawings(2);

    expect(await listUris(getTodayIsoDate())).toEqual([]);
  });

  test("leaves out a drawing that an earlier installation saved", async () => {
    addAsset({ filename: "crayday-1.jpg", modificationTime: Date.parse("2027-01-11T10:00") });

    expect(await listUris(DATE)).toEqual([]);
  });
});

describe("saveDrawing", () => {
  test("parallel saves share one Crayday album", async () => {
    await saveDrawings(3);

    expect(library.albums.map(({ title, assets }) => [title, assets.length])).toEqual([
      ["Crayday", 3]
    ]);
  });

  test.each(["limited", "addOnly"])("on iOS, %s access saves without an album", async (access) => {
    library.access = access;

    expect(await saveDrawings(3)).toEqual(Array(3).fill({ isInAlbum: false }));
    expect([library.assets.length, library.albums.length]).toEqual([3, 0]);
  });

  test("on Android, limited access still uses the album", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    library.access = "limited";

    expect(await saveDrawings(1)).toEqual([{ isInAlbum: true }]);
  });

  test("a failed save does not block the next one", async () => {
    jest.spyOn(library.albums, "find").mockImplementationOnce(() => {
      throw new Error("Out of space");
    });
    await expect(saveDrawings(1)).rejects.toThrow("Out of space");

    expect(await saveDrawings(1)).toEqual([{ isInAlbum: true }]);
  });
});

describe("pickPhoto", () => {
  test("dates a photo by its EXIF capture time, not its edit time", async () => {
    mockPickedAsset({
      exif: { DateTimeOriginal: "2027:01:10 23:59:00", DateTime: "2027:01:11 08:00:00" }
    });

    expect((await photoLibrary.pickPhoto()).date).toBe("2027-01-10");
  });

  test("dates a photo without EXIF by the library", async () => {
    const { id } = addAsset({ modificationTime: Date.now() });
    mockPickedAsset({ exif: {}, assetId: id.replace("ph://", "") });

    expect((await photoLibrary.pickPhoto()).date).toBe(getTodayIsoDate());
  });

  test("gives no date when neither EXIF nor the library has one", async () => {
    mockPickedAsset({ exif: { DateTimeOriginal: "0000:00:00 00:00:00" }, assetId: null });

    expect((await photoLibrary.pickPhoto()).date).toBeNull();
  });

  test("returns null when cancelled", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoLibrary.pickPhoto()).toBeNull();
  });
});

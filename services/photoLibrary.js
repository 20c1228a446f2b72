import AsyncStorage from "@react-native-async-storage/async-storage";
import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import {
  addListener,
  Album,
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync
} from "expo-media-library";
import { Platform } from "react-native";

import { DRAWING_FILE_PREFIX, LIBRARY_ALBUM_NAME } from "../constants/photos";
import { getTodayIsoDate } from "../utils/dates";
import { parseExifDate } from "../utils/exif";

/**
 * @typedef {"full" | "limited" | "denied" | "undetermined"} LibraryAccess
 * @typedef {{ uri: string, date: string | null }} Photo `date` is the local capture date.
 */

const PHOTO_PERMISSIONS = ["photo"];
const SAVED_ASSET_IDS_KEY = "saved-drawing-asset-ids";
// Only today's saves have to be remembered.
const MAX_SAVED_ASSET_ID_COUNT = 500;

// Saves run one at a time, so that two of them cannot both create the album.
let saveQueue = Promise.resolve();

/** @returns {LibraryAccess} */
function getAccessLevel({ granted, accessPrivileges, status }) {
  if (granted) return accessPrivileges === "limited" ? "limited" : "full";
  return status === "undetermined" ? "undetermined" : "denied";
}

async function readSavedAssetIds() {
  return JSON.parse((await AsyncStorage.getItem(SAVED_ASSET_IDS_KEY)) ?? "[]");
}

function queryImages(timeField, date) {
  const dayStart = parseISO(date);
  return new Query()
    .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
    .gte(timeField, dayStart.getTime())
    .lte(timeField, endOfDay(dayStart).getTime())
    .exeForMetadata();
}

const getCaptureTime = (asset) => asset.creationTime ?? asset.modificationTime;

async function createAlbumAsset(fileUri) {
  const album = await Album.get(LIBRARY_ALBUM_NAME);
  if (album) return Asset.create(fileUri, album);
  const [asset] = await (await Album.create(LIBRARY_ALBUM_NAME, [fileUri])).getAssets();
  return asset;
}

async function writeDrawing(bytes, name) {
  // Every album call throws on iOS without full access. Android's albums are directories.
  const isInAlbum = Platform.OS === "android" || (await photoLibrary.getPermission()) === "full";
  const file = new File(Paths.cache, `${DRAWING_FILE_PREFIX}${name}.jpg`);
  file.write(bytes);
  try {
    const asset = await (isInAlbum ? createAlbumAsset(file.uri) : Asset.create(file.uri));
    const assetIds = [asset.id, ...(await readSavedAssetIds())].slice(0, MAX_SAVED_ASSET_ID_COUNT);
    await AsyncStorage.setItem(SAVED_ASSET_IDS_KEY, JSON.stringify(assetIds));
    return { isInAlbum };
  } finally {
    file.delete();
  }
}

/** The picker returns a fresh copy, so an undated photo's file date has to come from the library. */
async function findLibraryDate(assetId) {
  if (!assetId || !["full", "limited"].includes(await photoLibrary.getPermission())) return null;
  const todaysPhotos = await photoLibrary.listPhotos(getTodayIsoDate());
  return todaysPhotos.find((photo) => photo.uri.endsWith(`/${assetId}`))?.date ?? null;
}

export const photoLibrary = {
  async getPermission() {
    return getAccessLevel(await getPermissionsAsync(false, PHOTO_PERMISSIONS));
  },

  async requestPermission() {
    return getAccessLevel(await requestPermissionsAsync(false, PHOTO_PERMISSIONS));
  },

  /** @returns {Promise<boolean>} Whether images can be added. Never prompts. */
  async canSave() {
    const readPermission = await getPermissionsAsync(false, PHOTO_PERMISSIONS);
    return readPermission.granted || (await getPermissionsAsync(true, PHOTO_PERMISSIONS)).granted;
  },

  /** @returns {Promise<boolean>} Like `canSave`, but asks for add-only access if there is none. */
  async requestSavePermission() {
    if (await photoLibrary.canSave()) return true;
    return (await requestPermissionsAsync(true, PHOTO_PERMISSIONS)).granted;
  },

  /**
   * @param {string} date A local date, as YYYY-MM-DD.
   * @returns {Promise<Photo[]>} That day's photos, newest first, without saved drawings.
   */
  async listPhotos(date) {
    await saveQueue;
    const [capturedAssets, modifiedAssets, savedAssetIds] = await Promise.all([
      queryImages(AssetField.CREATION_TIME, date),
      queryImages(AssetField.MODIFICATION_TIME, date),
      readSavedAssetIds()
    ]);
    // Android reports no creation time for an image without an EXIF date.
    const undatedAssets = modifiedAssets.filter((asset) => asset.creationTime === null);
    return [...capturedAssets, ...undatedAssets]
      .filter((asset) => !savedAssetIds.includes(asset.id))
      .filter((asset) => !asset.filename?.startsWith(DRAWING_FILE_PREFIX))
      .sort((first, second) => getCaptureTime(second) - getCaptureTime(first))
      .map((asset) => ({ uri: asset.id, date }));
  },

  /** @returns {Promise<Photo | null>} The choice from the system picker, which needs no access. */
  async pickPhoto() {
    const result = await launchImageLibraryAsync({ mediaTypes: ["images"], exif: true });
    if (result.canceled) return null;
    const [{ uri, exif, assetId }] = result.assets;
    return { uri, date: parseExifDate(exif) ?? (await findLibraryDate(assetId)) };
  },

  /** Lets the user widen limited access. On iOS the result arrives only through `subscribe`. */
  async selectMorePhotos() {
    await presentPermissionsPicker(PHOTO_PERMISSIONS);
  },

  /** @returns {() => void} A function that stops calling `listener` on library changes. */
  subscribe(listener) {
    const subscription = addListener(listener);
    return () => subscription.remove();
  },

  /** Adds a camera capture to the library, outside the app's album. */
  async savePhoto(uri) {
    await Asset.create(uri);
  },

  /**
   * @param {Uint8Array} bytes A JPEG.
   * @param {string} name The file name, without prefix or extension.
   * @returns {Promise<{ isInAlbum: boolean }>}
   */
  saveDrawing(bytes, name) {
    const result = saveQueue.then(() => writeDrawing(bytes, name));
    // The caller handles a failure. The queue only has to continue.
    saveQueue = result.catch(() => {});
    return result;
  }
};

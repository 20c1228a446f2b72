import { subDays } from "date-fns/subDays";
import { Asset } from "expo-asset";
import { LIBRARY_ALBUM_NAME } from "../constants/photos";
import { getTodayIsoDate, toIsoDate } from "../utils/dates";
import { showPhotoPicker } from "./browserPhotoPicker";

const SETTINGS_KEY = "crayday.dev.photoLibrary";
const YESTERDAY_PHOTO_COUNT = 2;

const photoModules = require.context("./photos", false, /\.jpg$/);
const packagedUris = photoModules.keys().map((key) => Asset.fromModule(photoModules(key)).uri);
const addedPhotos = [];
const listeners = new Set();

/** What the app saved since the page loaded: `{ album, bytes }` or, for a capture, `{ uri }`. */
window.savedImages = [];

/**
 * A developer or a test sets these as JSON in localStorage, under SETTINGS_KEY.
 *
 * @returns {{ access: string, todayPhotoCount: number, isCameraAllowed: boolean }} `access` is a
 *   LibraryAccess or "addOnly". `todayPhotoCount` limits the photos that the app can list.
 */
export function readLibrarySettings() {
  return {
    access: "undetermined",
    todayPhotoCount: packagedUris.length,
    isCameraAllowed: true,
    ...JSON.parse(localStorage.getItem(SETTINGS_KEY))
  };
}

function updateSettings(changes) {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify({ ...readLibrarySettings(), ...changes }));
  listeners.forEach((listener) => listener());
}

export function listAllPhotos() {
  const yesterday = toIsoDate(subDays(new Date(), 1));
  const todayCount = packagedUris.length - YESTERDAY_PHOTO_COUNT;
  const packagedPhotos = packagedUris.map((uri, index) => ({
    uri,
    date: index < todayCount ? getTodayIsoDate() : yesterday
  }));
  return [...addedPhotos, ...packagedPhotos];
}

function addPhoto(uri) {
  const photo = { uri, date: getTodayIsoDate() };
  addedPhotos.unshift(photo);
  listeners.forEach((listener) => listener());
  return photo;
}

/** Behaves like iOS, where only full access can use an album. */
export const browserPhotoLibrary = {
  async getPermission() {
    const { access } = readLibrarySettings();
    return access === "addOnly" ? "denied" : access;
  },

  async requestPermission() {
    if (readLibrarySettings().access === "undetermined") updateSettings({ access: "full" });
    return browserPhotoLibrary.getPermission();
  },

  async canSave() {
    return !["denied", "undetermined"].includes(readLibrarySettings().access);
  },

  async requestSavePermission() {
    await browserPhotoLibrary.requestPermission();
    return browserPhotoLibrary.canSave();
  },

  async listPhotos(date) {
    return listAllPhotos()
      .filter((photo) => photo.date === date)
      .slice(0, addedPhotos.length + readLibrarySettings().todayPhotoCount);
  },

  pickPhoto() {
    return showPhotoPicker(listAllPhotos(), (file) => addPhoto(URL.createObjectURL(file)));
  },

  async selectMorePhotos() {
    updateSettings({ todayPhotoCount: readLibrarySettings().todayPhotoCount + 1 });
  },

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  async savePhoto(uri) {
    window.savedImages.push({ uri });
    addPhoto(uri);
  },

  async saveDrawing(bytes) {
    const isInAlbum = readLibrarySettings().access === "full";
    window.savedImages.push({ album: isInAlbum ? LIBRARY_ALBUM_NAME : null, bytes });
    return { isInAlbum };
  }
};

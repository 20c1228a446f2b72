import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync
} from "expo-image-picker";
import { parseExifDate } from "../utils/exif";

export const camera = {
  /** @returns {Promise<boolean>} Whether the camera may be used. */
  async requestPermission() {
    return (await requestCameraPermissionsAsync()).granted;
  },

  /** @returns {Promise<string | null>} The URI of a temporary file, or null if cancelled. */
  async takePhoto() {
    const result = await launchCameraAsync({ mediaTypes: ["images"], exif: true });
    return result.canceled ? null : result.assets[0].uri;
  },

  /**
   * Android can end the app while the camera or the picker is open.
   *
   * @returns {Promise<import("./photoLibrary").Photo | null>} The result that the app then missed.
   */
  async recoverPhoto() {
    const asset = (await getPendingResultAsync())?.assets?.[0];
    return asset ? { uri: asset.uri, date: parseExifDate(asset.exif) } : null;
  }
};

import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";

export const camera = {
  /** @returns {Promise<boolean>} Whether the camera may be used. */
  async requestPermission() {
    return (await requestCameraPermissionsAsync()).granted;
  },

  /** @returns {Promise<string | null>} The URI of a temporary file, or null if cancelled. */
  async takePhoto() {
    const result = await launchCameraAsync({ mediaTypes: ["images"] });
    return result.canceled ? null : result.assets[0].uri;
  }
};

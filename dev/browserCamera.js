import { listAllPhotos, readLibrarySettings } from "./browserPhotoLibrary";

/** Every capture is a new copy of the last packaged photo. */
export const browserCamera = {
  async requestPermission() {
    return readLibrarySettings().isCameraAllowed;
  },

  async takePhoto() {
    const response = await fetch(listAllPhotos().at(-1).uri);
    return URL.createObjectURL(await response.blob());
  },

  async recoverPhoto() {
    return null;
  }
};

import { UPLOAD_LONG_SIDE, UPLOAD_QUALITY } from "../constants/photos";

const STORAGE_KEY = "crayday.dev.draftPhoto";

async function fetchBlob(uri) {
  return (await fetch(uri)).blob();
}

/** Keeps the draft's photo as a data URI in localStorage. */
export const browserDraftPhoto = {
  async save(sourceUri) {
    const image = Object.assign(new Image(), { src: sourceUri });
    await image.decode();
    const scale = Math.min(1, UPLOAD_LONG_SIDE / Math.max(image.width, image.height));
    const canvas = document.createElement("canvas");
    canvas.width = Math.round(image.width * scale);
    canvas.height = Math.round(image.height * scale);
    canvas.getContext("2d").drawImage(image, 0, 0, canvas.width, canvas.height);
    localStorage.setItem(STORAGE_KEY, canvas.toDataURL("image/jpeg", UPLOAD_QUALITY));
    return STORAGE_KEY;
  },

  getUri(key) {
    return localStorage.getItem(key);
  },

  async getUploadPart(key) {
    return new File([await fetchBlob(localStorage.getItem(key))], "photo.jpg");
  },

  async clear() {
    localStorage.removeItem(STORAGE_KEY);
  }
};

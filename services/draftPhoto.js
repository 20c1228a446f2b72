import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { UPLOAD_LONG_SIDE, UPLOAD_QUALITY } from "../constants/photos";

// The system may evict the cache directory, and a draft has to survive a restart.
const getDirectory = () => new Directory(Paths.document, "draft-photo");

/** A context holds its bitmap, 190 MB at 48 megapixels, until it is released or collected. */
async function renderAndRelease(context) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function renderUploadImage(sourceUri) {
  const image = await renderAndRelease(ImageManipulator.manipulate(sourceUri));
  if (Math.max(image.width, image.height) <= UPLOAD_LONG_SIDE) return image;
  const longSide = image.width >= image.height ? "width" : "height";
  const resizedImage = await renderAndRelease(
    ImageManipulator.manipulate(image).resize({ [longSide]: UPLOAD_LONG_SIDE })
  );
  image.release();
  return resizedImage;
}

/** The photo of the entry draft. It is addressed by key, because iOS moves an app's directory. */
export const draftPhoto = {
  /**
   * Replaces the stored photo with an upright JPEG copy of `sourceUri` that has no metadata.
   *
   * @returns {Promise<string>} The key of the copy.
   */
  async save(sourceUri) {
    const image = await renderUploadImage(sourceUri);
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: UPLOAD_QUALITY });
    image.release();
    await draftPhoto.clear();
    getDirectory().create();
    const key = `${randomUUID()}.jpg`;
    await new File(uri).move(new File(getDirectory(), key));
    return key;
  },

  getUri(key) {
    return new File(getDirectory(), key).uri;
  },

  /** @returns {Promise<object>} The value of a file field in React Native's FormData. */
  async getUploadPart(key) {
    return { uri: draftPhoto.getUri(key), name: key, type: "image/jpeg" };
  },

  async clear() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  }
};

// The behavior of expo-media-library's native modules that services/photoLibrary.js depends on.
import { Platform } from "react-native";

export const library = {};

export function resetLibrary() {
  Object.assign(library, { access: "all", assets: [], albums: [] });
}

export function addAsset(fields) {
  const id = `ph://${library.assets.length}/L0/001`;
  const asset = { id, filename: "IMG.JPG", mediaType: "image", creationTime: null, ...fields };
  library.assets.push({ modificationTime: asset.creationTime, ...asset });
  return asset;
}

function requireFullAccessOnIos() {
  if (Platform.OS === "ios" && library.access !== "all")
    throw new Error("FailedToGrantPermissions");
}

export async function getPermissionsAsync(isWriteOnly) {
  const isReadable = ["all", "limited"].includes(library.access);
  const granted = isReadable || (isWriteOnly && library.access === "addOnly");
  const deniedStatus = library.access === "undetermined" ? "undetermined" : "denied";
  return {
    granted,
    status: granted ? "granted" : deniedStatus,
    accessPrivileges: isReadable ? library.access : "none"
  };
}

export async function requestPermissionsAsync(isWriteOnly) {
  if (library.access === "undetermined") library.access = isWriteOnly ? "addOnly" : "all";
  return getPermissionsAsync(isWriteOnly);
}

export const AssetField = {
  MEDIA_TYPE: "mediaType",
  CREATION_TIME: "creationTime",
  MODIFICATION_TIME: "modificationTime"
};
export const MediaType = { IMAGE: "image" };

export class Query {
  assets = library.assets;

  /** As in SQL, a null value matches no condition. */
  filterBy(field, predicate) {
    this.assets = this.assets.filter((asset) => asset[field] !== null && predicate(asset[field]));
    return this;
  }

  eq = (field, expected) => this.filterBy(field, (value) => value === expected);
  gte = (field, minimum) => this.filterBy(field, (value) => value >= minimum);
  lte = (field, maximum) => this.filterBy(field, (value) => value <= maximum);
  exeForMetadata = async () => this.assets;
}

export const Asset = {
  /** Like iOS, it gives the new asset a file name of its own. */
  async create(fileUri, album) {
    const asset = addAsset({ creationTime: Date.now() });
    album?.assets.push(asset);
    return asset;
  }
};

export const Album = {
  async get(title) {
    requireFullAccessOnIos();
    return library.albums.find((album) => album.title === title) ?? null;
  },

  async create(title, [fileUri]) {
    requireFullAccessOnIos();
    const album = { title, assets: [], getAssets: async () => album.assets };
    await Asset.create(fileUri, album);
    library.albums.push(album);
    return album;
  }
};

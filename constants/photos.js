export const LIBRARY_ALBUM_NAME = "Crayday";
export const DRAWING_FILE_PREFIX = "crayday-";
export const UPLOAD_LONG_SIDE = 1600;
export const UPLOAD_QUALITY = 0.9;

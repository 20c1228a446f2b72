// Cameras with an unset clock write zeros, which this pattern rejects.
const EXIF_DATE_PATTERN = /^([12]\d{3})[:-](\d{2})[:-](\d{2})/;

/**
 * @param {Record<string, unknown> | null | undefined} exif Tags as expo-image-picker returns them.
 * @returns {string | null} The capture date as YYYY-MM-DD. EXIF times are already local.
 */
export function parseExifDate(exif) {
  const timestamp = exif?.DateTimeOriginal ?? exif?.DateTimeDigitized ?? exif?.DateTime;
  return EXIF_DATE_PATTERN.exec(timestamp)?.slice(1).join("-") ?? null;
}

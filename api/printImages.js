import { readBlobAsDataUri } from "../utils/dataUri";
import { apiClient } from "./client";

/** @returns {import("../utils/print/cardSheet").PrintCard} */
export function toEntryPrintCard({ id, title, date, thumbnail_url }) {
  return { id, title, date, thumbnailPath: thumbnail_url, exportPath: `/entries/${id}/export` };
}

/** @returns {import("../utils/print/cardSheet").PrintCard} */
export function toAlbumPrintCard(albumId, card) {
  return {
    ...toEntryPrintCard({ ...card, id: card.entry_id }),
    exportPath: `/albums/${albumId}/cards/${card.entry_id}/export`
  };
}

/**
 * Downloads the 300 dpi copy of each distinct path. The server adds the watermark by plan.
 *
 * @returns {Promise<Record<string, string>>} `data:` URIs by path.
 */
export async function fetchPrintImages(exportPaths, signal) {
  const downloads = [...new Set(exportPaths)].map(async (path) => {
    const config = { params: { size: "print" }, responseType: "blob", signal };
    const response = await apiClient.get(path, config);
    return [path, await readBlobAsDataUri(response.data)];
  });
  return Object.fromEntries(await Promise.all(downloads));
}

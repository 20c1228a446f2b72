/**
 * @param {Blob} blob
 * @returns {Promise<string>} A base64 `data:` URI, encoded natively.
 */
export function readBlobAsDataUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

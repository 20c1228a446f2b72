const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

/** Returns "12 MB" or "2.4 GB", in the decimal units that phones show. Never less than "1 MB". */
export function formatFileSize(byteCount) {
  const megabyteCount = Math.max(1, Math.round(byteCount / BYTES_PER_MEGABYTE));
  return megabyteCount < 1000
    ? `${megabyteCount} MB`
    : `${(byteCount / BYTES_PER_GIGABYTE).toFixed(1)} GB`;
}

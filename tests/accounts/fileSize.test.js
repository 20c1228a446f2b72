import { formatFileSize } from "../../utils/fileSize";

test.each([
  [20_000, "1 MB"],
  [12_400_000, "12 MB"],
  [999_700_000, "1.0 GB"],
  [2_440_000_000, "2.4 GB"]
])("formatFileSize(%d) is %s", (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});

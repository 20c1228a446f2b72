import { useWindowDimensions } from "react-native";
import { spacing } from "../constants/theme";

/** Returns the width of one of `columnCount` columns between the screen margins. */
export function useColumnWidth(columnCount, gap = spacing.md) {
  const { width } = useWindowDimensions();
  return Math.floor((width - 2 * spacing.screen - gap * (columnCount - 1)) / columnCount);
}

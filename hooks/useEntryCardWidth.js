import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CARD_ASPECT_RATIO } from "../constants/card";

// The header, version row, action row and footer of the entry screen.
const CONTROLS_HEIGHT = 316;
const WATERMARK_NOTE_HEIGHT = 32;
const NOTICE_HEIGHT = 80;
const MIN_WIDTH = 140;
const MAX_WIDTH_RATIO = 0.76;

/** Returns the largest width of the entry screen's card that leaves room for the controls. */
export function useEntryCardWidth({ noticeCount = 0, isWatermarked = false } = {}) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const messagesHeight = noticeCount * NOTICE_HEIGHT + (isWatermarked ? WATERMARK_NOTE_HEIGHT : 0);
  const reservedHeight = top + bottom + CONTROLS_HEIGHT + messagesHeight;
  const fittingWidth = (height - reservedHeight) * CARD_ASPECT_RATIO;
  return Math.min(width * MAX_WIDTH_RATIO, Math.max(MIN_WIDTH, fittingWidth));
}

import { DRAWING_FAILED_MESSAGE, UNSAFE_PHOTO_MESSAGE } from "../../constants/drawingMessages";
import Notice from "../common/Notice";

export default function RedrawFailureNotice({ errorCode }) {
  return errorCode === "unsafe_photo" ? (
    <Notice tone="error" message={UNSAFE_PHOTO_MESSAGE} />
  ) : (
    <Notice tone="error" title={`${DRAWING_FAILED_MESSAGE}.`} message="No redraw was used." />
  );
}

import { LIBRARY_ALBUM_NAME } from "./photos";

export const DRAWING_FAILED_MESSAGE = "Couldn't draw — try again";
export const UNSAFE_PHOTO_MESSAGE = "This photo can't be drawn.";
export const NOT_TODAY_MESSAGE = "Pick a photo from today.";
export const WATERMARK_MESSAGE = "Saved copies carry a watermark.";

/** The user's words for each code with which the server refuses a drawing or a custom style. */
export const DRAWING_ERROR_MESSAGES = {
  quota_exceeded: "You have no diaries left.",
  custom_style_quota_exceeded: "You've used this month's custom styles. Pick another style.",
  premium_required: "Custom styles need Premium. Pick another style.",
  description_not_understood: "We couldn't find a style in that. Try naming a medium or colors.",
  queue_full: "Lots of people are drawing right now. Try again in a minute. Nothing was used.",
  date_not_today: NOT_TODAY_MESSAGE,
  photo_unreadable: "That photo can't be opened. Pick another one.",
  photo_too_large: "That photo is over 20 MB. Pick a smaller one.",
  photo_too_many_pixels: "That photo has too many pixels. Pick a smaller one.",
  unsafe_photo: UNSAFE_PHOTO_MESSAGE,
  redraw_limit_reached: "No redraws left",
  entry_not_ready: "This entry is still being drawn.",
  entry_not_failed: "This entry is already being drawn."
};

/** The user's words for each SaveOutcome. */
export const SAVE_MESSAGES = {
  savedToAlbum: `Saved to your ${LIBRARY_ALBUM_NAME} album`,
  savedWithoutAlbum: `Saved without the ${LIBRARY_ALBUM_NAME} album, which needs full photo access.`,
  denied: "Not saved. Crayday needs photo access.",
  failed: "Couldn't save to your photos. Try again."
};

/** What the app shows for each stage of a job. A job in the queue has the stage null. */
export const STAGE_DISPLAYS = {
  null: { label: "Getting the crayons out…", progress: 0.08 },
  checking: { label: "Looking at your photo…", progress: 0.2 },
  analyzing: { label: "Finding the shapes…", progress: 0.38 },
  composing: { label: "Sketching it out…", progress: 0.55 },
  rendering: { label: "Adding the colors…", progress: 0.8 }
};

import { MAX_MEMBER_COUNT } from "./limits";

export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 7;
export const MAX_CARD_BATCH_SIZE = 100;
export const REPORT_NOTE_LIMITS = { max: 300 };

export const ALBUM_ERROR_MESSAGES = {
  album_full: `This album is full. It holds ${MAX_MEMBER_COUNT} people at most.`,
  entry_not_ready: "That drawing isn't finished yet.",
  invite_unavailable: "This invite no longer works.",
  owner_required: "Only the album's owner can do this.",
  too_many_invites: "This album has too many open invites. Revoke one first."
};

export const REPORT_REASONS = [
  { value: "harassment", label: "Bullying or hate" },
  { value: "sexual", label: "Sexual content" },
  { value: "violence", label: "Violence" },
  { value: "privacy", label: "Shared without consent" },
  { value: "spam", label: "Spam" },
  { value: "other", label: "Something else" }
];

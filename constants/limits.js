/** Text lengths in user-perceived characters. The server enforces the same values. */
export const TEXT_LIMITS = {
  title: { max: 40 },
  redrawNote: { max: 120 },
  customStyle: { min: 10, max: 200 },
  albumName: { min: 1, max: 30 },
  comment: { min: 1, max: 300 },
  displayName: { min: 1, max: 30 }
};

export const MAX_REDRAW_COUNT = 2;
export const MAX_MEMBER_COUNT = 20;

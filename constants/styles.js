export const STYLE_FAMILIES = [
  { id: "watercolor", label: "Watercolor" },
  { id: "oilPastel", label: "Oil pastel" },
  { id: "crayon", label: "Crayon" },
  { id: "lineArt", label: "Line art" },
  { id: "collage", label: "Collage" },
  { id: "stickers", label: "Stickers" },
  { id: "pets", label: "Pets" }
];

export const FEEDBACK_CHIPS = [
  { id: "faces", label: "Faces" },
  { id: "colors", label: "Colors" },
  { id: "too_busy", label: "Too busy" },
  { id: "wrong_style", label: "Wrong style" },
  { id: "details_lost", label: "Details lost" }
];

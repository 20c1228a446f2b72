const MILLIMETERS_PER_POINT = 25.4 / 72;

/** The regions whose standard paper is Letter, according to the Unicode CLDR. */
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

/** Home printers leave up to a quarter of an inch blank at each edge. In millimetres. */
export const UNPRINTABLE_MARGIN = 6.35;

/** Android accepts only whole points, so `width` and `height` (millimetres) derive from them. */
function definePaper(id, label, widthPoints, heightPoints) {
  return {
    id,
    label,
    widthPoints,
    heightPoints,
    width: widthPoints * MILLIMETERS_PER_POINT,
    height: heightPoints * MILLIMETERS_PER_POINT
  };
}

export const PAPERS = {
  a4: definePaper("a4", "A4", 595, 842),
  letter: definePaper("letter", "Letter", 612, 792)
};

/** @param {string | null} regionCode ISO 3166 code of the device's region. */
export function getDefaultPaperId(regionCode) {
  return LETTER_REGIONS.includes(regionCode) ? "letter" : "a4";
}

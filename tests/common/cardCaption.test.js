import { CARD } from "../../constants/card";
import { getCardCaption } from "../../utils/cardCaption";
import { formatLongDate, formatShortDate } from "../../utils/dates";

const date = "2027-01-11";

test("a card without a title is headed by its long date", () => {
  expect(getCardCaption({ title: "", date }).heading).toBe(formatLongDate(date));
});

test("a card with a title shows its short date below", () => {
  expect(getCardCaption({ title: "Walk", date })).toMatchObject({
    heading: "Walk",
    subheading: formatShortDate(date)
  });
});

test("forty full-width characters fit on two lines", () => {
  const { headingFontSize } = getCardCaption({ title: "산".repeat(40), date });

  expect(40 * headingFontSize).toBeLessThan(2 * CARD.drawingWidth);
});

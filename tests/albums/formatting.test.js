import { formatAge, formatAlbumSize } from "../../utils/albums";

const NOW = new Date("2027-01-11T12:00:00Z");

test.each([
  ["2027-01-11T12:03:00Z", "now"],
  ["2027-01-11T11:59:01Z", "now"],
  ["2027-01-11T11:01:00Z", "59 min"],
  ["2027-01-11T11:00:00Z", "1 h"],
  ["2027-01-04T12:01:00Z", "6 d"],
  ["2027-01-04T12:00:00Z", expect.stringContaining("2027")]
])("formatAge(%s) at noon on January 11 is %p", (timestamp, expectedAge) => {
  expect(formatAge(timestamp, NOW)).toEqual(expectedAge);
});

test.each([
  [{ card_count: 1, shared: false, members: [{}] }, "1 card"],
  [{ card_count: 18, shared: true, members: [{}, {}, {}] }, "18 cards · 3 people"]
])("formatAlbumSize counts people only in a shared album: %#", (album, expectedText) => {
  expect(formatAlbumSize(album)).toBe(expectedText);
});

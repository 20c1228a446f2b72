import { buildDiaryRows } from "../../utils/diaryRows";

function describeRows(dates) {
  const entries = dates.map((date) => ({ id: date, date }));
  return buildDiaryRows(entries, { today: "2027-01-11", columnCount: 2 }).map(
    (row) => row.title ?? row.cards.map((card) => card.date)
  );
}

test("entries of the last seven days come under This week, older ones under their month", () => {
  expect(describeRows(["2027-01-05", "2027-01-04", "2026-12-31"])).toEqual([
    "This week",
    ["2027-01-05"],
    "January 2027",
    ["2027-01-04"],
    "December 2026",
    ["2026-12-31"]
  ]);
});

test("a full row is followed by a new one", () => {
  expect(describeRows(["2027-01-11", "2027-01-10", "2027-01-09"])).toEqual([
    "This week",
    ["2027-01-11", "2027-01-10"],
    ["2027-01-09"]
  ]);
});

test("an entry dated tomorrow, as after a flight west, is in this week", () => {
  expect(describeRows(["2027-01-12"])).toEqual(["This week", ["2027-01-12"]]);
});

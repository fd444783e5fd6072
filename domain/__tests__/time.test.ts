import { addDays, countDaysBetween, getWeekdayIndex } from "../time";

it.each([
  ["2027-01-31", 1, "2027-02-01"],
  ["2028-02-28", 1, "2028-02-29"],
  ["2027-01-01", -1, "2026-12-31"],
])("moves %s by %i days to %s", (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

it("counts whole days across a daylight saving change", () => {
  expect(countDaysBetween("2027-03-13", "2027-03-29")).toBe(16);
});

it.each([
  ["2027-01-04", 0],
  ["2027-01-10", 6],
])("gives %s the weekday index %i", (date, expectedIndex) => {
  expect(getWeekdayIndex(date)).toBe(expectedIndex);
});

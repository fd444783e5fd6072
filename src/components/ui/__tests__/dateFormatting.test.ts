import { formatDate, formatLongDate } from "../dateFormatting";

it("names the weekday and the month of a local date", () => {
  expect(formatLongDate("2027-01-10")).toBe("Sunday, January 10");
});

it("formats a time just before local midnight as that day", () => {
  expect(formatDate(new Date(2027, 11, 31, 23, 59).getTime())).toBe("December 31, 2027");
});

it("shortens a month to three letters", () => {
  expect(formatDate(new Date(2027, 8, 5).getTime(), "short")).toBe("Sep 5, 2027");
});

import { expect, it } from "vitest";

import { readTime } from "./read-time";

it.each([
  "2024-03-14T21:30:00Z",
  "2024-03-14T21:30:00.0000000Z",
  "2024-03-14T21:30:00",
  "2024-03-14t21:30:00z",
  "2024-03-14 21:30",
  "2024-03-14 21:30:00 UTC",
  "2024-03-14T23:30:00+02:00",
  "2024-03-14T16:00:00-0530",
  "2024/3/14 21:30:00",
  "20240314T213000Z",
  "14.03.2024 21:30:00",
  "14/03/2024 21:30",
  "3/14/2024 9:30:00 PM",
  "Thu, 14 Mar 2024 21:30:00 GMT",
  "March 14, 2024 9:30 pm",
  "1710451800",
  "1710451800000",
])("reads %s", (written) => expect(readTime(written)).toBe(Date.UTC(2024, 2, 14, 21, 30)));

it("keeps fractions of a second", () => expect(readTime("2024-03-14T21:30:00,25") % 1000).toBe(250));

it.each(["2024-03-14", "14 Mar 2024", "14.03.2024"])("reads the day %s as its start", (written) =>
  expect(readTime(written)).toBe(Date.UTC(2024, 2, 14)),
);

it.each(["", "noon", "01/02/2024 10:00", "2024-13-40T10:00:00", "10:00:00"])("does not guess at %j", (written) =>
  expect(readTime(written)).toBeNaN(),
);

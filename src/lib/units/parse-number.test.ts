import { expect, test } from "vitest";

import { parseTypedNumber } from "./parse-number";

test.each([
  ["200", 200],
  ["12,5", 12.5],
  ["12.5", 12.5],
  [" 40 ", 40],
  ["30,", 30],
  [",5", 0.5],
  ["-3", -3],
])("reads %j", (text, value) => {
  expect(parseTypedNumber(text)).toBe(value);
});

test.each(["", " ", ",", "abc", "20 m", "1,000.5", "1e3", "0x20", "Infinity"])("refuses %j", (text) => {
  expect(parseTypedNumber(text)).toBeNull();
});

import { expect, test } from "vitest";

import { vehicleFields, vehicleFormSchema } from "./vehicle-form";

test("miles and decimal commas are read, and a range left alone is not rounded", () => {
  const typed = vehicleFormSchema(null, "imperial").parse({ rangeKm: "100", fuelPct: "12,5", reservePct: "0" });
  expect(typed).toEqual({ rangeKm: expect.closeTo(160.9344), fuelPct: 12.5, reservePct: 0 });
  const vehicle = { rangeKm: 300, fuelPct: 50, reservePct: 15 };
  expect(vehicleFormSchema(vehicle, "imperial").parse(vehicleFields(vehicle, "imperial"))).toEqual(vehicle);
});

test("each field that is empty or out of bounds says what it takes", () => {
  const { error } = vehicleFormSchema(null, "metric").safeParse({ rangeKm: "", fuelPct: "101", reservePct: "51" });
  expect(error?.issues.map(({ message }) => message)).toEqual([
    "Enter a distance from 20\u00a0km to 3,000\u00a0km.",
    "Enter a number from 0 to 100.",
    "Enter a number from 0 to 50.",
  ]);
});

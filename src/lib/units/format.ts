import { translator } from "@/i18n/translator";

import type { Quantity } from "./quantity";

// Making a NumberFormat is slow on Hermes, and the ride figures are formatted every second.
const numberFormats = new Map<string, Intl.NumberFormat>();

/** A number as the app's language writes it. */
export function writeNumber(value: number, decimals = 0): string {
  const key = `${translator.language} ${decimals}`;
  let format = numberFormats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(translator.language, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    numberFormats.set(key, format);
  }
  return format.format(value);
}

/** The number and its unit apart, for figures that set the unit smaller. */
export function writeParts({ value, unit, decimals }: Quantity): { value: string; unit: string } {
  return { value: writeNumber(value, decimals), unit: translator.t(`units.short.${unit}`) };
}

export function writeQuantity(quantity: Quantity): string {
  const { value, unit } = writeParts(quantity);
  return `${value}\u00a0${unit}`;
}

/** 4:05 under an hour, then 1:04:05. */
export function writeClock(totalSec: number): string {
  const whole = Math.floor(totalSec);
  const [hours, minutes, seconds] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60, whole % 60];
  const pad = (part: number): string => String(part).padStart(2, "0");
  return hours > 0 ? `${hours}:${pad(minutes)}:${pad(seconds)}` : `${minutes}:${pad(seconds)}`;
}

const ISO_WITH_ZONE = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?(?:Z|[+-]\d\d:\d\d)$/;
const EPOCH = /^\d{10}(?:\.\d+)?$|^\d{13}$/;
const LONGEST_TIME = 64;
const CLOCK =
  /(?:T|\s|^)(\d\d?):?(\d\d)(?::?(\d\d(?:[.,]\d+)?))?\s*(?:([AP])M)?\s*(?:Z|UTC|GMT)?\s*(?:([+-])(\d\d?):?(\d\d)?)?$/i;
const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];

/** Year, month and day. Null when it is no date, or day and month can't be told apart. */
function readDate(written: string): number[] | null {
  const numbers = (/^(\d{4})(\d\d)(\d\d)$/.exec(written)?.slice(1) ?? written.match(/\d+/g) ?? []).map(Number);
  const [first, second, third] = numbers;
  const month = MONTHS.findIndex((name) => written.toLowerCase().includes(name)) + 1;
  if (month > 0) return numbers.length === 2 ? [Math.max(first, second), month, Math.min(first, second)] : null;
  if (numbers.length !== 3) return null;
  if (first > 31) return numbers;
  // Those who write dates with dots put the day first.
  if (first > 12 || first === second || (written.includes(".") && second <= 12)) return [third, second, first];
  return second > 12 ? [third, first, second] : null;
}

function startOfDay(written: string): number {
  const [year, month, day] = readDate(written) ?? [];
  return year >= 1000 && month >= 1 && month <= 12 && day >= 1 && day <= 31 ? Date.UTC(year, month - 1, day) : NaN;
}

/** Epoch milliseconds, or NaN. A time with no zone is UTC, as GPX has it, and never the phone's own. */
export function readTime(written: string): number {
  if (ISO_WITH_ZONE.test(written)) return Date.parse(written);
  if (written === "" || written.length > LONGEST_TIME) return NaN;
  if (EPOCH.test(written)) return Number(written) * (Number(written) < 1e10 ? 1000 : 1);

  const clock = CLOCK.exec(written);
  const day = clock ? startOfDay(written.slice(0, clock.index)) : NaN;
  if (!clock || Number.isNaN(day)) return startOfDay(written);
  const [, hours, minutes, seconds = "0", half, sign, zoneHours = "0", zoneMinutes = "0"] = clock;
  const hour = half ? (Number(hours) % 12) + (half.toUpperCase() === "P" ? 12 : 0) : Number(hours);
  const zoneMin = (sign === "-" ? -1 : 1) * (60 * Number(zoneHours) + Number(zoneMinutes));
  return day + 60_000 * (60 * hour + Number(minutes) - zoneMin) + Math.round(1000 * Number(seconds.replace(",", ".")));
}

/** A typed number, with a decimal point or comma, as keypads offer only the one of their region. Null for anything else. */
export function parseTypedNumber(text: string): number | null {
  const typed = text.trim().replace(",", ".");
  return /^-?(\d+\.?\d*|\.\d+)$/.test(typed) ? Number(typed) : null;
}

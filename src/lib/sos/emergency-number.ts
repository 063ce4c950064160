/** Mobile networks nearly everywhere put this through. */
const ANYWHERE = "112";

const REGIONS_BY_NUMBER = {
  "911": "AR BZ CA CR DO EC GU HN JO MX PA PH PR PY SA SV US UY VE VI",
  "999": "AE BD BH GB HK KE MY QA ZW",
  "000": "AU",
  "105": "PE",
  "110": "BO",
  "111": "NZ",
  "119": "JP KR TW",
  "123": "CO",
  "133": "CL",
  "190": "BR",
  "191": "TH",
  "9999": "OM",
};

export function emergencyNumberOf(region: string | null): string {
  const listed = Object.entries(REGIONS_BY_NUMBER).find(([, regions]) => region && regions.split(" ").includes(region));
  return listed?.[0] ?? ANYWHERE;
}

/** A short code or a full number, without its spacing. Null for anything else. */
export function toDialled(typed: string): string | null {
  const dialled = typed.replace(/[\s().-]/g, "");
  return /^\+?\d{2,15}$/.test(dialled) ? dialled : null;
}

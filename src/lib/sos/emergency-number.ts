/** Mobile networks nearly everywhere put this through. */
const ANYWHERE = "112";

/** Where 112 is not the local number: the general one, or else that of the police or rescue service. */
const REGIONS_BY_NUMBER = {
  "911":
    "AG AI AR AS AW BB BM BS BW BZ CA CR DO EC ET FJ FM GD GU GY HN JO KN KY LC LR MH MP MS MX NF PA PH PR PW PY SA SV TC TO TV US UY VC VE VG VI WS",
  "999": "AC AE BD BH CK DM FK GB HK IM KE MO MU MY NU QA SB SC SD SG SH SL SS SZ TT UG ZW",
  "17": "BF DJ GF GP KM MF ML MR NC NE PF PM SN TD WF",
  "117": "BJ CF CG CM GM GW KH MG TG",
  "119": "AF JP KR MV MZ TW",
  "110": "BO CI CN GT",
  "102": "AM KG MN",
  "191": "GH LA TH",
  "000": "AU PG",
  "02": "TM UZ",
  "113": "SM VN",
  "122": "BA EG",
  "177": "EH MA",
  "199": "MM NG",
  "100": "PS",
  "10111": "NA",
  "104": "IQ",
  "105": "PE",
  "106": "CU",
  "111": "NZ",
  "114": "HT",
  "115": "SR",
  "118": "NI",
  "123": "CO",
  "132": "CV",
  "133": "CL",
  "1730": "GA",
  "18": "BL",
  "190": "BR",
  "192": "KI",
  "193": "LY",
  "194": "YE",
  "197": "TN",
  "888": "SO",
  "919": "SX",
  "993": "BN",
  "997": "MW",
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

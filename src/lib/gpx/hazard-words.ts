import { convertUnit } from "@/lib/units/quantity";
import type { WaypointCategory } from "@/types/library";

/** English, Spanish, French, Portuguese and German, model-labelled, without accents. The first category to match wins. */
const WORDS: [WaypointCategory, string[]][] = [
  [
    "washout",
    [
      "wash ?outs?|washed out|wash ?aways?|washed away",
      "socavon(?:es)?|deslaves?|carcavas?",
      "ravines?|ravinements?|affouillements?",
      "erosao|erosoes|vo[cs]s?orocas?|ravinas?",
      "auswaschung(?:en)?|ausgewaschen|unterspue?lung|unterspue?lt|ausspue?lung",
    ],
  ],
  [
    "danger",
    [
      "dangers?|dangerous|hazards?|caution|warning|cliffs?|drop ?offs?|landslides?|rockfall|skull",
      "peligros?|peligros[oa]s?|precaucion|cuidado|precipicio|derrumbes?",
      "dangereux|dangereuse|attention|falaise|precipice|eboulements?",
      "perigos?|perigos[oa]s?|atencao|penhasco|deslizamento",
      "gefahr(?:en)?|gefahrenstelle|gefae?hrlich(?:e[rs]?)?|achtung|vorsicht|abgrund|steinschlag|erdrutsch",
    ],
  ],
  [
    "speedLimit",
    [
      "speed ?limits?|speed zone|speed camera|speed trap|\\d+ ?(?:km ?h|kph|mph)",
      "limite de velocidad|velocidad maxima",
      "limit(?:e|ation) de vitesse|vitesse limitee",
      "limite de velocidade|velocidade maxima",
      "tempolimit|tempo \\d+|geschwindigkeits(?:begrenzung|beschrae?nkung)|blitzer",
    ],
  ],
  [
    "fuel",
    [
      "fuel|refuel|gas|gasoline|petrol|diesel|truck stop|filling station",
      "gasolineras?|gasolina|combustible|estacion de servicio",
      "carburant|essence|gazole|station service",
      "combustivel|abastecimento",
      "tankstelle|tanken|benzin|kraftstoff",
    ],
  ],
  [
    "camp",
    [
      "camps?|camping|camp ?sites?|campgrounds?|rv park|bivouac",
      "campamento|acampada|vivac",
      "campement",
      "acampamento|campismo|bivaque",
      "campingplatz|zeltplatz|biwak",
    ],
  ],
];

const PATTERNS = WORDS.map(([category, words]) => ({ category, pattern: new RegExp(` (?:${words.join("|")}) `) }));

/** The category that whole words in the text point to. */
export function categoryInWords(text: string): WaypointCategory | undefined {
  if (!text) return undefined;
  const unaccented = text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");
  const words = ` ${unaccented.replace(/[^a-z0-9ß]+/g, " ")} `;
  return PATTERNS.find(({ pattern }) => pattern.test(words))?.category;
}

/** Garmin's mark of a speed alert: a name that ends "@30". */
export const SPEED_ALERT_NAME = /@ ?(\d{1,3}) ?(mph|km\/?h|kph)?$/i;
const SPEED_WITH_UNIT = /\b(\d{1,3}) ?(mph|km\/?h|kph)\b/i;
const SPEED_AFTER_WORDS = /(?:limit|zone|tempo|velocidade?|vitesse|m[aá]xima|begrenzung)[ :]*(\d{1,3})\b/i;

/** The limit that a speed alert's name states. A bare number is km/h. */
export function limitInName(name: string): number | undefined {
  const found = SPEED_ALERT_NAME.exec(name) ?? SPEED_WITH_UNIT.exec(name) ?? SPEED_AFTER_WORDS.exec(name);
  if (!found || Number(found[1]) === 0) return undefined;
  return found[2]?.toLowerCase() === "mph" ? convertUnit(Number(found[1]), "mph", "kmh") : Number(found[1]);
}

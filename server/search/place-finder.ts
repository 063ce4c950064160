import MiniSearch from "minisearch";

import type { Place } from "@/lib/api/search";

import type { ListedPlace } from "./places";

const MAX_RESULTS = 20;
/** A whole name outranks a longer one of a class or two above, but a shop called "An" does not beat Andorra. */
const WHOLE_NAME_BONUS = 4;
const NAME_START_BONUS = 1.5;

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ħ: "h",
  ς: "σ",
};

function foldedWords(text: string): string[] {
  const bare = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}·]/gu, "");
  return bare.replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Every folded form under which a place is found: "Mühle" is also typed "Muehle", and "l'Aldosa" "laldosa". */
function spellingsOf({ name, otherNames }: ListedPlace): string[] {
  const spelledOut = name.normalize("NFD").replace(/([aou])\u0308/gi, "$1e");
  const forms = [name, spelledOut, name.replace(/['’]/g, ""), ...otherNames];
  return [...new Set(forms.map((form) => foldedWords(form).join(" ")))];
}

/** Gives a search in which each word typed must begin a word of the place's name or of the settlement near it. */
export function createPlaceFinder(places: ListedPlace[]): (query: string) => Place[] {
  const spellings = places.map(spellingsOf);
  const index = new MiniSearch({ fields: ["names", "near"], tokenize: foldedWords, processTerm: (term) => term });
  index.addAll(places.map(({ near }, id) => ({ id, names: spellings[id].join(" "), near })));

  return (query) => {
    const words = foldedWords(query);
    const typed = words.join(" ");
    const weigh = (id: number): number => {
      if (spellings[id].includes(typed)) return places[id].rank + WHOLE_NAME_BONUS;
      return places[id].rank + (spellings[id].some((spelling) => spelling.startsWith(typed)) ? NAME_START_BONUS : 0);
    };
    return index
      .search([...new Set(words)].join(" "), { prefix: true, combineWith: "AND" })
      .filter(({ match }) => Object.values(match).some((fields) => fields.includes("names")))
      .map(({ id, score }) => ({ place: places[id], weight: weigh(id), score }))
      .sort((a, b) => b.weight - a.weight || b.score - a.score)
      .slice(0, MAX_RESULTS)
      .map(({ place: { id, name, lat, lon, kind, near } }) => ({ id, name, lat, lon, kind, near }));
  };
}

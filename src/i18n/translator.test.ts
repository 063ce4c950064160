import { expect, it } from "vitest";

import { LANGUAGES } from "@/types/settings";

import { translator } from "./translator";

const leaves = (strings, path = "") =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string" ? [[path + key, value]] : leaves(value, `${path}${key}.`),
  );
const stringsOf = (language) => Object.fromEntries(leaves(translator.getResourceBundle(language, "translation")));
const slots = (strings) =>
  Object.fromEntries(Object.entries(strings).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]));

it.each(LANGUAGES.slice(1))("%s has every key with the same values to fill in, in its own words", (language) => {
  const [english, translated] = [stringsOf("en"), stringsOf(language)];
  expect(slots(translated)).toEqual(slots(english));
  const sentences = Object.keys(english).filter((key) => english[key].replace(/{{.*?}}/g, "").length > 15);
  expect(sentences.filter((key) => translated[key] === english[key])).toEqual([]);
});

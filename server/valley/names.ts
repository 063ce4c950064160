const STARTS = ["Tal", "Ver", "Ous", "Mir", "Kel", "Dra", "Sel", "Bor", "Ish", "Ran", "Ald", "Zer", "Fen"];
const MIDDLES = ["a", "o", "i", "e", "u", "ara", "eli"];
const ENDS = ["ven", "mir", "dane", "rest", "lith", "zar", "nock", "wen", "ssa", "rno", "lda"];

/** Gives made-up names. The lists' lengths share no factor, so a thousand pass before one repeats. */
export function nameGiver(): () => string {
  let count = 0;
  return () => {
    count++;
    return [STARTS, MIDDLES, ENDS].map((parts) => parts[count % parts.length]).join("");
  };
}

import type { en } from "./en";

type SameKeys<Strings> = { [Key in keyof Strings]: Strings[Key] extends string ? string : SameKeys<Strings[Key]> };

/** A language with a missing key does not compile. */
export type Translation = SameKeys<typeof en>;

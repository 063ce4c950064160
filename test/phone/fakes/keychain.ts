export const newKeychain = () => ({
  /** `accessible` is the iOS protection class. */
  items: new Map<string, { text: string; accessible: string }>(),
  /** False between a restart and the first unlock, when iOS gives out no item of either class. */
  unlockedSinceRestart: true,
  behaviour: "works" as "works" | "fails" | "hangs",
  reads: 0,
});

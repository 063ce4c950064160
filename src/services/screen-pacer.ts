import { isOnScreen, onVisibilityChange } from "./app-visibility";
import { createPacer } from "./pacer";

/** For long work that must end even if the phone is locked meanwhile, when Android runs no timer to end a pause. */
export async function pacedWhileOnScreen(work: (pause: () => Promise<void>) => Promise<void>): Promise<void> {
  const pause = createPacer();
  let stopWatching = (): void => {};
  const left = new Promise<unknown>((resolve) => (stopWatching = onVisibilityChange(resolve)));
  try {
    await work(async () => void (isOnScreen() && (await Promise.race([pause(), left]))));
  } finally {
    stopWatching();
  }
}

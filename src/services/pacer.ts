const WORK_SLICE_MS = 40;

/**
 * A pause for long work to await between its steps. It lets the screen draw once a slice of time is used up, and not
 * at every step, because on a phone each timer waits for the next frame.
 */
export function createPacer(): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < WORK_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = performance.now();
  };
}

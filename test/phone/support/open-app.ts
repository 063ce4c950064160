import { phone } from "./phone";

type Library = typeof import("expo-router/testing-library");

// The library is loaded anew for each process, inside a test, where it may not add hooks of its own.
process.env.RNTL_SKIP_AUTO_CLEANUP = "true";

// With an empty cache, the first start compiles React Native and every screen.
jest.setTimeout(300_000);

/** Starts the whole app on screen, as its entry file does. Call it after `phone.reset()` or `phone.killApp()`. */
export async function openApp(initialUrl = "/") {
  await phone.unlock();
  jest.requireActual("@/tasks/location-task");
  const { act, fireEvent, renderRouter }: Library = jest.requireActual("expo-router/testing-library");
  const screen = renderRouter("src/app", { initialUrl });

  /** Runs something that changes the screen, such as `phone.deliver`, and then what it left for the next frames. */
  async function run(action: () => unknown = () => {}) {
    await act(async () => {
      await action();
      await phone.settle();
    });
    await act(async () => {
      await jest.advanceTimersByTimeAsync(50);
      await phone.settle();
    });
  }

  await run();
  return {
    screen,
    run,
    /** By accessibility label, or else by the text on it. */
    press: (label: string | RegExp) =>
      run(() => fireEvent.press(screen.queryByLabelText(label) ?? screen.getByText(label))),
    type: (label: string | RegExp, text: string) => run(() => fireEvent.changeText(screen.getByLabelText(label), text)),
  };
}

import { APP_MODULES, heldBy } from "../support/held-by-app";
import { DOCUMENTS, installRelease1, RELEASE_1 } from "../support/release-1-library";
import { openApp } from "./support/open-app";
import { phone } from "./support/phone";
import { drive } from "./support/ride";

const { expected, now } = RELEASE_1;

test("all that the first release stored opens whole, and its ride carries on", async () => {
  phone.reset();
  installRelease1();
  const { screen, press, run } = await openApp();
  const app = Object.assign({}, ...[...APP_MODULES, "@/tasks/ride-control"].map((name) => jest.requireActual(name)));

  expect(await heldBy(app)).toEqual(expected);
  expect(app.useLibraryStore.getState().problem).toBeNull();
  const media = Object.values(expected.waypoints).flatMap(({ photoFile, audioFile }) => photoFile ?? audioFile ?? []);
  expect(media.map((name) => String(phone.device.files.get(DOCUMENTS + name)))).toEqual([
    "made-up pixels",
    "made-up sound",
  ]);
  expect(screen.getByText("Recording paused")).toBeTruthy();

  jest.setSystemTime(now);
  await press("Resume");
  await run(() => drive(160, 260));
  // The washout ahead had already alerted.
  expect(phone.tones).toEqual([]);
  await run(() => app.saveRecording({ name: "Carried on", notes: "" }));
  expect(app.useLibraryStore.getState().trails[0]).toMatchObject({
    name: "Carried on",
    pointCount: 19,
    segmentCount: 2,
  });
});

import { beforeAll, describe, expect, it } from "vitest";

import { device } from "@test/phone/fakes/device";
import { rememberStorage, restart, rideOn, startWithRelease1 } from "@test/support/breakable-app";
import { heldBy } from "@test/support/held-by-app";
import { DOCUMENTS, RELEASE_1 } from "@test/support/release-1-library";

const { expected } = RELEASE_1;
const idOf = (items, name) => Object.keys(items).find((id) => items[id].name === name);
const MORNING = idOf(expected.trails, "Morning");
const GATE = idOf(expected.waypoints, "Gate");
const SAM = { id: "third", name: "Sam", phone: "+12025550192" };

const DAMAGE = {
  emptied: () => Buffer.alloc(0),
  cut: (bytes) => bytes.subarray(0, bytes.length * 0.6),
  "given a flipped byte"(bytes) {
    bytes[Math.floor(bytes.length * 0.6)] ^= 0xff;
    return bytes;
  },
  "from a newer release"(bytes) {
    if (bytes.toString("latin1").startsWith("ORGL")) return bytes.fill(9, 4, 5);
    return Buffer.from(String(bytes).replace(/"(version|recordingLog)":\d/, '"$1":9'));
  },
};

const file = (name) => ({
  read: () => device.files.get(DOCUMENTS + name),
  write: (bytes) => device.files.set(DOCUMENTS + name, bytes),
});
const value = (key) => ({
  read: () => device.keyValues.get(key),
  write: (bytes) => device.keyValues.set(key, String(bytes)),
});
const isKept = (bytes) =>
  [...device.files.values()].some((each) => bytes.equals(each)) || [...device.keyValues.values()].includes(`${bytes}`);

/** Where it is, the parts of `heldBy` that it may cost, what the rider is told, and a change that would replace it. */
const PLACES = {
  "a track's points": [file(`library/lines/${MORNING}`), [`lines.${MORNING}`, `trails.${MORNING}`], /library/],
  "the followed track's points": [
    file(`library/lines/${expected.following.trailId}`),
    [`lines.${expected.following.trailId}`, `trails.${expected.following.trailId}`, "following"],
    /you were following/,
    (app) => rideOn(app, 3),
  ],
  "a waypoint": [file(`library/waypoints/${GATE}`), [`waypoints.${GATE}`], /will not alert/],
  "the ride's state": [
    file("ride/state.json"),
    ["following", "proximity"],
    /Start following again/,
    (app) => rideOn(app, 3),
  ],
  "the recording's log": [
    file(`recordings/${expected.recording.id}.log`),
    ["recording"],
    /recording could not be read/,
    (app) => app.discardRecording(),
  ],
  settings: [value("settings"), ["settings"], /settings could not/, (app) => app.changeSettings({ night: "off" })],
  layers: [value("layers"), ["layers"], /could not be read/, (app) => app.changeLayers({ fuelShown: true })],
  "the vehicle": [value("vehicle"), ["vehicle"], /could not be read/, (app) => app.saveVehicle(expected.vehicle)],
  "SOS contacts": [value("sos"), ["sos"], /could not be read/, (app) => app.saveSosContact(SAM)],
};

function without(held, parts) {
  const rest = structuredClone(held);
  for (const [part, id] of parts.map((each) => each.split("."))) delete (id ? rest[part] : rest)[id ?? part];
  return rest;
}

function spoil(place, damage) {
  const bytes = DAMAGE[damage](Buffer.from(place.read()));
  place.write(bytes);
  return bytes;
}

let reset;

// Everything is stored once more, so that it is this release's own formats that are damaged.
beforeAll(async () => {
  const app = await startWithRelease1();
  await Promise.all([app.changeSettings({}), app.changeLayers({}), app.saveVehicle(expected.vehicle)]);
  await app.setEmergencyNumber(expected.sos.emergencyNumber);
  reset = rememberStorage();
});

describe.each(Object.keys(DAMAGE))("when it is %s", (damage) => {
  it.each(Object.keys(PLACES))("%s is kept, costs nothing else, and the rider is told", async (name) => {
    const [place, costs, words, replace] = PLACES[name];
    reset();
    const spoilt = spoil(place, damage);
    const app = await restart();
    // Points are read only when their trail is opened.
    await app.attempt(app.loadLine(MORNING));
    expect(without(await heldBy(app), costs)).toEqual(without(expected, costs));
    expect(app.told.join("\n")).toMatch(words);

    await replace?.(app);
    const next = await restart();
    expect(isKept(spoilt)).toBe(true);
    if (damage !== "from a newer release") expect(next.told).toEqual([]);
  });

  it.each([
    ["the index", file("library/index")],
    ["the index's list of changes", value("trail-index")],
  ])("%s is made again, with the last edit", async (_, place) => {
    reset();
    await (await restart()).updateTrail(MORNING, { name: "Dawn" });
    spoil(place, damage);
    const app = await restart();
    const trails = { ...expected.trails, [MORNING]: { ...expected.trails[MORNING], name: "Dawn" } };
    expect([await heldBy(app), app.told]).toEqual([{ ...expected, trails }, []]);
  });

  it("a route's summary is kept, and an edit loses neither its name nor its plan", async () => {
    reset();
    const spoilt = spoil(file("library/trails/planned"), damage);
    const app = await restart();
    const visible = await app.attempt(app.updateTrail("planned", { visible: true }));
    expect([visible, isKept(spoilt)]).toEqual([damage !== "from a newer release", true]);
    expect(app.told.join()).toContain("library");
    expect((await heldBy(await restart())).trails.planned).toEqual({ ...expected.trails.planned, visible });
  });
});

it("notices one changed digit in an SOS number", async () => {
  reset();
  value("sos").write(value("sos").read().replace("0190", "0198"));
  const app = await restart();
  expect([app.useSosStore.getState().contacts, app.told.length]).toEqual([[], 1]);
});

it("writes over no setting or contact after a start that could not read them", async () => {
  reset();
  device.keyValueStore = "fails";
  const app = await restart();
  device.keyValueStore = "works";
  await Promise.all([
    app.saveSosContact(SAM),
    app.changeSettings({ night: "off" }),
    app.changeLayers({ style: "topo" }),
  ]);
  expect(await heldBy(await restart())).toMatchObject({
    sos: { contacts: [...expected.sos.contacts, SAM] },
    settings: { ...expected.settings, night: "off" },
    layers: { ...expected.layers, style: "topo" },
  });
});

it("keeps a log's other points when one line is damaged", async () => {
  reset();
  spoil(PLACES["the recording's log"][0], "given a flipped byte");
  const { lat } = (await heldBy(await restart())).recording.line;
  expect(expected.recording.line.lat.filter((each) => !lat.includes(each))).toHaveLength(1);
});

it("keeps alerts on when the ride's state is lost, as the rider believes that they are", async () => {
  reset();
  await (await restart()).discardRecording();
  spoil(file("ride/state.json"), "cut");
  expect((await restart()).useRideStore.getState().alertsOnly).toBe("app");
});

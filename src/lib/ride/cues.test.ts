import { describe, expect, it } from "vitest";

import { hazardAt, TestRide } from "@test/support/test-ride";

const ditch = hazardAt("Ditch", 0, 0);
const said = (ride) => ride.cues.filter((cue) => cue.isDue()).map((cue) => cue.speech?.text());

async function alertsOnly(waypoints, position) {
  const ride = await TestRide.start(waypoints, position);
  await ride.session.command({ type: "startAlertsOnly" });
  return ride;
}

describe("a waypoint's cue", () => {
  const switchbacks = Array.from({ length: 6 }, (_, i) => (i % 2 ? [200, 0] : [0, 200]).map((east) => [east, 30 * i]));

  it("gives the distance along the track on switchbacks, and the straight line with no track", async () => {
    const edge = hazardAt("Edge", 100, 120, { alertRadiusM: 125 });
    const following = await TestRide.start([edge], [0, 0]);
    await following.follow(switchbacks.flat());
    await following.driveTo([70, 0]);
    expect(said(following)).toEqual(["Danger. Edge. 950 metres."]);

    const roaming = await TestRide.start([edge], [0, 0]);
    await roaming.driveTo([70, 0]);
    expect(said(roaming)).toEqual(["Danger. Edge. 120 metres."]);
  });

  it("gives the distance at the moment that it is spoken", async () => {
    const ride = await TestRide.start([ditch]);
    await ride.driveTo([0, -120]);
    expect(said(ride)).toEqual(["Danger. Ditch. 120 metres."]);
  });

  it("is still due just after a small radius has flashed by, and not once it is long passed", async () => {
    const ride = await TestRide.start([{ ...ditch, alertRadiusM: 20 }]);
    await ride.driveTo([0, 100], 50);
    expect(said(ride)).toHaveLength(1);
    await ride.driveTo([0, 400], 50);
    expect(said(ride)).toEqual([]);
  });

  it("has a tone for each kind, and no words in sound mode", async () => {
    const categories = ["danger", "washout", "speedLimit", "fuel", "camp"];
    const ride = await TestRide.start(categories.map((category) => hazardAt(category, 0, 0, { category })));
    ride.preferences = { ...ride.preferences, alertMode: "sound" };
    await ride.driveTo([0, -150]);
    expect(ride.cues.map(({ tone, urgent, speech }) => [tone, urgent, speech]).sort()).toEqual([
      ["danger", true, null],
      ["danger", true, null],
      ["info", false, null],
      ["info", false, null],
      ["speedLimit", false, null],
    ]);
  });
});

describe("late fixes", () => {
  const DELAYED = "Alerts are delayed. Charge the phone, or keep the screen on.";

  it("in a batch announce the hazard ahead and the delay, and not the hazard behind", async () => {
    const ride = await alertsOnly([ditch, hazardAt("Ford", 0, 900)]);
    await ride.driveTo([0, -500]);
    await ride.session.deliver(ride.legTo([0, 800]), ride.now);
    expect(said(ride)).toEqual([DELAYED, "Danger. Ford. 100 metres."]);
  });

  it("that are all two minutes old announce no hazard, and the delay only once", async () => {
    const ride = await alertsOnly([ditch]);
    await ride.driveTo([0, -300]);
    const fixes = ride.legTo([0, -150]);
    ride.now += 120_000;
    for (const fix of fixes) await ride.session.deliver([fix], ride.now);
    expect(said(ride)).toEqual([DELAYED]);
  });

  it.each([-300, 300])("are not confused with a phone clock that is %i s off", async (errorS) => {
    const ride = await alertsOnly([ditch]);
    for (const fix of ride.legTo([0, -190])) await ride.session.deliver([fix], (ride.now = fix.at + 1000 * errorS));
    expect(said(ride)).toEqual(["Danger. Ditch. 200 metres."]);
  });

  it("do not silence the rest of a ride when the phone's clock jumps forward", async () => {
    const ride = await alertsOnly([ditch], [0, -900]);
    await ride.driveTo([0, -800]);
    for (const fix of ride.legTo([0, -190])) await ride.session.deliver([fix], (ride.now = fix.at + 600_000));
    expect(said(ride).at(-1)).toBe("Danger. Ditch. 200 metres.");
  });
});

describe("the signal", () => {
  it("is told lost after 20 s with no fix, and then back", async () => {
    const ride = await alertsOnly([ditch]);
    await ride.stand(5);
    await ride.silence(19);
    expect(said(ride)).toEqual([]);
    await ride.silence(100);
    await ride.stand(6);
    expect(said(ride)).toEqual(["GPS lost", "GPS back"]);
  });

  it("is told lost when only cell towers answer, or nothing ever does, in sound mode too", async () => {
    const ride = await alertsOnly([ditch]);
    ride.preferences = { ...ride.preferences, alertMode: "sound" };
    await ride.stand(21, { accuracyM: 1500 });
    expect(said(ride)).toEqual(["GPS lost"]);
  });

  it.each([
    [-400, ["GPS weak", "GPS back"]],
    [-5000, []],
  ])("at 60 m accuracy, %i m from a 20 m radius, is told as %j", async (northM, phrases) => {
    const ride = await alertsOnly([{ ...ditch, alertRadiusM: 20 }], [0, northM]);
    await ride.stand(15, { accuracyM: 60 });
    await ride.stand(5);
    expect(said(ride)).toEqual(phrases);
  });

  it("does not chatter when it comes and goes, and a loss that lasts is always told", async () => {
    const ride = await alertsOnly([ditch]);
    for (let i = 0; i < 3; i++) {
      await ride.stand(5);
      await ride.silence(21);
    }
    expect(said(ride)).toEqual(["GPS lost", "GPS back"]);
    await ride.silence(10);
    expect(said(ride)).toEqual(["GPS lost", "GPS back", "GPS lost"]);
  });

  it("is not spoken of to someone who only looks at the map", async () => {
    const ride = await TestRide.start([ditch]);
    await ride.silence(30);
    expect([ride.session.state.signal.quality, said(ride)]).toEqual(["lost", []]);
  });
});

describe("Alerts only", () => {
  const far = [hazardAt("Far", 0, 9000)];

  it("is started for a rider who moves with armed waypoints, and ends aloud after half an hour at rest", async () => {
    const ride = await TestRide.start(far);
    await ride.stand(10);
    expect(ride.session.state.alertsOnly).toBeNull();
    await ride.driveTo([0, -570]);
    await ride.stand(29 * 60);
    expect(ride.session.state.alertsOnly).toBe("app");
    await ride.stand(61);
    expect([ride.session.state.alertsOnly, said(ride)]).toEqual([null, ["Alerts off"]]);
  });

  it("is started when the phone reports no speed", async () => {
    const ride = await TestRide.start(far);
    await ride.driveTo([0, -500], 10, { speedMps: null });
    expect(ride.session.state.alertsOnly).toBe("app");
  });

  it("is not started with nothing armed, or again on the trip in which the rider stopped it", async () => {
    const ride = await TestRide.start([]);
    await ride.driveTo([0, -500]);
    expect(ride.session.state.alertsOnly).toBeNull();
    await ride.session.setWaypoints(far);
    await ride.driveTo([0, -400]);
    await ride.session.command({ type: "stopAlertsOnly" });
    await ride.driveTo([0, 0]);
    expect(ride.session.state.alertsOnly).toBe("declined");
    await ride.stand(31 * 60);
    await ride.driveTo([0, 50]);
    expect(ride.session.state.alertsOnly).toBe("app");
  });

  it("outlasts a long lunch when the rider started it", async () => {
    const ride = await alertsOnly(far);
    await ride.stand(45 * 60);
    expect(ride.session.state.alertsOnly).toBe("rider");
  });
});

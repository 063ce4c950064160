const STORES = ["library", "ride", "settings", "layers", "vehicle", "sos"] as const;

/** The modules behind `heldBy`, for a test to load afresh after each restart. */
export const APP_MODULES = [...STORES.map((name) => `@/store/${name}-store`), "@/tasks/live-ride"];

const plain = (value) =>
  JSON.parse(JSON.stringify(value, (_, each) => (ArrayBuffer.isView(each) ? [...(each as Float64Array)] : each)));

const byId = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

/** Everything that the running app holds of what it stores, as JSON. A line that can't be opened is left out. */
export async function heldBy(app) {
  const lines = {};
  for (const { id } of app.useLibraryStore.getState().trails) lines[id] = await app.loadLine(id).catch(() => undefined);
  const { trails, waypoints } = app.useLibraryStore.getState();
  const { session } = await app.liveRide();
  const logged = await session.readRecording();
  return plain({
    trails: byId(trails),
    lines,
    waypoints: byId(waypoints),
    settings: app.useSettingsStore.getState(),
    layers: app.useLayersStore.getState(),
    vehicle: app.useVehicleStore.getState().vehicle,
    sos: app.useSosStore.getState(),
    following: session.state.following,
    proximity: session.state.proximity,
    recording: logged && {
      id: logged.id,
      startedAt: logged.startedAt,
      figures: logged.recorder.figures,
      line: logged.line,
    },
  });
}

import type { AxiosAdapter, AxiosResponse, AxiosStatic } from "axios";

import { connectServer, GROUP, PHONE, server, SMS_CODE, withAccountServer } from "./account-server";
import { FakeSocket } from "./fakes/web-socket";
import { phone } from "./support/phone";
import { startHeadless, startOnScreen } from "./support/ride";

export const MEMBERS_CALL = "GET /groups/g1/members";
export const UPLOAD_CALL = "POST /groups/g1/clips";

export const member = (userId: string, displayName: string, more = {}) => ({
  ...{ userId, displayName, sharing: false, lastLat: null, lastLon: null, lastAt: null },
  ...more,
});

const newLive = () => ({
  /** "dead" takes whatever is sent and answers nothing, not even a dial. */
  line: "works" as "works" | "dead" | "refuses",
  clockAheadMs: 0,
  /** What came over any socket, pings aside, each with the phone's time. */
  heard: [] as { type: string; lat?: number; at?: number; heardAt: number }[],
  uploads: [] as { durationSec: number; audio: string }[],
  notices: [] as string[],
});

/** The socket's side of the stand-in server. Ben holds the phone, and Ana owns the group. */
export const live = newLive();

export const openSockets = () => FakeSocket.dialled.filter(({ isOpen }) => isOpen);
export const heard = (type: string) => live.heard.filter((message) => message.type === type);

export async function emit(...events: unknown[]) {
  for (const event of events) for (const socket of openSockets()) socket.deliver(JSON.stringify(event));
  await phone.settle();
}

/** Announces a clip whose audio is its id. */
export function emitClip(id: string, userId = "ana", groupId = GROUP.id) {
  const audioPath = `/groups/${groupId}/clips/${id}`;
  server.faults[`GET ${audioPath}`] ??= [200, new Uint8Array(Buffer.from(id)).buffer];
  return emit({ type: "clip", id, groupId, userId, durationSec: 2, mediaType: "audio/mp4", audioPath, at: Date.now() });
}

function answerDial(socket: FakeSocket) {
  const reachable = () => phone.device.network !== "NONE" && live.line === "works";
  socket.onSend = (text) => {
    if (!reachable()) return;
    const message = JSON.parse(text);
    const pong = JSON.stringify({ type: "pong", now: Date.now() + live.clockAheadMs });
    if (message.type === "ping") void Promise.resolve().then(() => socket.deliver(pong));
    else live.heard.push({ ...message, heardAt: Date.now() });
  };
  if (reachable()) socket.accept();
  else if (live.line !== "dead") socket.end();
}

function connectUploads() {
  const axios: AxiosStatic = jest.requireActual("axios");
  const others = axios.defaults.adapter as AxiosAdapter;
  axios.defaults.adapter = async (config) => {
    const reply = await others(config);
    if (`POST ${config.url}` !== UPLOAD_CALL) return reply;
    live.uploads.push(JSON.parse(config.data));
    const clip = { id: "own", groupId: GROUP.id, userId: "ben", durationSec: 1, mediaType: "", audioPath: "", at: 0 };
    return { ...reply, status: 200, data: clip } as AxiosResponse;
  };
}

function modules() {
  jest.requireActual("@/services/notifier").receiveNotices(({ title }: { title: string }) => live.notices.push(title));
  return {
    ...jest.requireActual<typeof import("@/store/account-store")>("@/store/account-store"),
    ...jest.requireActual<typeof import("@/store/group-store")>("@/store/group-store"),
    ...jest.requireActual<typeof import("@/store/live-store")>("@/store/live-store"),
    ...jest.requireActual<typeof import("@/tasks/group-link")>("@/tasks/group-link"),
    ...jest.requireActual<typeof import("@/tasks/group-talk")>("@/tasks/group-talk"),
  };
}

/** On screen, without the screens, signed in and connected to the group. */
export async function startInGroup() {
  const app = { ...(await startOnScreen()), ...modules() };
  await app.signInWithCode(PHONE, SMS_CODE);
  await phone.settle();
  return app;
}

/** Kills the app, and starts it as a fix does on a locked phone. */
export async function restartHeadless() {
  phone.killApp();
  connectServer();
  connectUploads();
  startHeadless();
  const app = modules();
  await phone.settle();
  return app;
}

export function withLiveServer() {
  withAccountServer();
  beforeEach(() => {
    Object.assign(live, newLive());
    server.group = GROUP;
    server.faults[MEMBERS_CALL] = [200, [member("ana", "Ana"), member("ben", "Ben")]];
    FakeSocket.onDial = answerDial;
    connectUploads();
  });
}

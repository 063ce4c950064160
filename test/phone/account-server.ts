import type { AxiosResponse, AxiosStatic, InternalAxiosRequestConfig } from "axios";

import { phone } from "./support/phone";

export const PHONE = "+447400123456";
export const SMS_CODE = "012345";
export const GROUP = { id: "g1", name: "Sunday ride", code: "ACD347", ownerId: "ana" };

type Reply = [status: number, data?: unknown];
type Fault = "dropped" | "replyLost" | "portal" | Reply;

const newServer = () => ({
  /** Each call that arrived, as "METHOD path token". */
  calls: [] as string[],
  tokens: new Set<string>(),
  tokensMade: 0,
  displayName: "Ben",
  group: null as typeof GROUP | null,
  /** By "METHOD path". "replyLost" does the work and then drops the line. */
  faults: {} as Record<string, Fault>,
  /** By "METHOD path": the next such call is worked out at once, and answered when this settles. */
  delays: {} as Record<string, Promise<void>>,
});

/** A stand-in for one user's view of the server, built from its documented replies. */
export const server = newServer();

function answer(call: string, token: string | undefined, body: Record<string, string>): Reply {
  if (call === "POST /auth/sms/request") return [204, ""];
  if (call === "POST /auth/sms/verify") {
    if (body.code !== SMS_CODE) return [400, { error: "wrongCode" }];
    const made = `token${++server.tokensMade}`;
    server.tokens.add(made);
    return [200, { token: made, userId: "ben" }];
  }
  if (!/ \/(me|groups|auth)/.test(call)) return [404, { error: "notFound" }];
  if (!token || !server.tokens.has(token)) return [401, { error: "signedOut" }];

  if (call === "POST /auth/signout") server.tokens.delete(token);
  if (call === "PATCH /me") server.displayName = body.displayName;
  if (call.endsWith(" /me")) {
    return [200, { userId: "ben", phone: PHONE, displayName: server.displayName, group: server.group }];
  }
  if (call === "POST /groups") return [200, (server.group = { ...GROUP, name: body.name, ownerId: "ben" })];
  if (call === "POST /groups/join") {
    return body.code === GROUP.code ? [200, (server.group = GROUP)] : [404, { error: "noSuchGroup" }];
  }
  if (call.includes(" /groups/") && !server.group) return [403, { error: "notMember" }];
  if (call === "GET /groups/g1/members") return [200, []];
  if (["DELETE /groups/g1", "DELETE /groups/g1/members/ben"].includes(call)) server.group = null;
  return [204, ""];
}

/** Call it in each new process, before the app's modules load. */
export function connectServer() {
  const axios: AxiosStatic = jest.requireActual("axios");
  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const call = `${config.method!.toUpperCase()} ${config.url}`;
    const token = config.headers.Authorization?.toString().replace("Bearer ", "");
    const fault = server.faults[call];
    const failure = (response?: AxiosResponse) => new axios.AxiosError("Failed", undefined, config, null, response);
    if (phone.device.network === "NONE" || fault === "dropped") throw failure();
    if (fault === "portal") return { status: 200, data: "<html>Campsite Wi-Fi</html>", config } as AxiosResponse;

    server.calls.push([call, token].join(" ").trim());
    const [status, data] = Array.isArray(fault) ? fault : answer(call, token, JSON.parse(config.data ?? "{}"));
    const delay = server.delays[call];
    delete server.delays[call];
    await delay;
    if (fault === "replyLost") throw failure();
    const response = { status, data, config } as AxiosResponse;
    if (status >= 400) throw failure(response);
    return response;
  };
}

/** Holds back the reply to the next such call. Gives the function that lets it through. */
export function delayReply(call: string): () => void {
  let release = () => {};
  server.delays[call] = new Promise((resolve) => (release = resolve));
  return release;
}

/** Gives each test of the file a new phone, built with a server, and a new server. */
export function withAccountServer() {
  beforeEach(() => {
    phone.reset();
    process.env.EXPO_PUBLIC_SERVER_URL = "https://ride.example";
    Object.assign(server, newServer());
    connectServer();
  });
  afterEach(() => void delete process.env.EXPO_PUBLIC_SERVER_URL);
}

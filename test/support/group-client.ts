import { once } from "node:events";
import { WebSocket } from "ws";

/** A running server, and what it has printed. */
export interface Served {
  url: string;
  lines: string[];
}

export interface Rider {
  phone: string;
  token: string;
  userId: string;
}

export const CLIP = { durationSec: 2.5, audio: Buffer.from("\0\0\0\x18ftypM4A over").toString("base64") };

export async function until<Found>(look: () => Found | Promise<Found>, timeoutMs = 30_000) {
  for (const endMs = performance.now() + timeoutMs; performance.now() < endMs;) {
    const found = await look();
    if (found) return found;
    await new Promise((resolve) => setTimeout(resolve, 5));
  }
  throw new Error(`Waited in vain for ${look}`);
}

/** `request` is such as "GET /me". */
export async function call(server: Served, rider: { token: string } | null, request: string, body?: unknown) {
  const [method, path] = request.split(" ");
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(rider && { authorization: `Bearer ${rider.token}` }),
      ...(body !== undefined && { "content-type": "application/json" }),
    },
    body: JSON.stringify(body),
  });
  const type = response.headers.get("content-type");
  const reply = type?.includes("json") ? await response.json() : Buffer.from(await response.arrayBuffer());
  return { status: response.status, type, body: reply };
}

let numbersUsed = 0;
export const newPhone = () => `+1202${5550000 + numbersUsed++}`;

/** Asks for a code, and reads it from the server's console. */
export async function askCode(server: Served, phone: string): Promise<string> {
  const before = server.lines.length;
  const { status } = await call(server, null, "POST /auth/sms/request", { phone });
  if (status !== 204) throw new Error(`Asking for a code gave ${status}`);
  const line = await until(() => server.lines.slice(before).find((each) => each.startsWith(`SMS to ${phone}:`)));
  return line.split(" ")[3];
}

export async function signIn(server: Served, phone = newPhone()): Promise<Rider> {
  const code = await askCode(server, phone);
  return { phone, ...(await call(server, null, "POST /auth/sms/verify", { phone, code })).body };
}

/** The first rider is the owner. */
export async function formGroup(server: Served, size: number) {
  const riders: Rider[] = [];
  while (riders.length < size) riders.push(await signIn(server));
  const { body: group } = await call(server, riders[0], "POST /groups", { name: "Sunday ride" });
  for (const rider of riders.slice(1)) await call(server, rider, "POST /groups/join", { code: group.code });
  return { group, riders };
}

export async function openSocket(server: Served, { token }: { token: string }, options?: WebSocket.ClientOptions) {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/ws?token=${token}`, options);
  const events: Record<string, any>[] = [];
  let pongs = 0;
  socket.on("message", (data) => {
    const event = JSON.parse(String(data));
    if (event.type === "pong") pongs++;
    else events.push(event);
  });
  const closed = new Promise<number>((resolve) => socket.on("close", resolve).on("error", () => {}));
  await once(socket, "open");
  const send = (message: unknown) => socket.send(JSON.stringify(message));
  /** Waits until the server has handled all that was sent, or has closed. */
  const settle = async () => {
    const before = pongs;
    send({ type: "ping" });
    await until(() => pongs > before || socket.readyState === socket.CLOSED);
  };
  await settle();
  return {
    socket,
    events,
    closed,
    send,
    settle,
    move: (lat: number, at: unknown = Date.now()) => send({ type: "pos", lat, lon: 1.5, at }),
    /** Waits for an event with these fields. */
    hears: (fields: Record<string, unknown>) =>
      until(() => events.find((event) => Object.entries(fields).every(([key, value]) => event[key] === value))),
  };
}

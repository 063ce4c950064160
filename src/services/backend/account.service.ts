import { z } from "zod";

import type { Credentials } from "@/lib/api/account";
import { groupSchema, type Profile } from "@/lib/api/group";

import { readEmptyReply, readReply } from "./backend-error";
import { http, withToken } from "./http";

const credentialsSchema = z.object({ token: z.string().min(1), userId: z.string() });
const profileSchema = z.object({
  userId: z.string(),
  phone: z.string(),
  displayName: z.string(),
  group: groupSchema.nullable(),
});

export async function requestSmsCode(phone: string): Promise<void> {
  readEmptyReply(await http.post("/auth/sms/request", { phone }));
}

export async function verifySmsCode(phone: string, code: string): Promise<Credentials> {
  return readReply(credentialsSchema, await http.post("/auth/sms/verify", { phone, code }));
}

export async function revokeToken(token: string): Promise<void> {
  readEmptyReply(await http.post("/auth/signout", {}, withToken(token)));
}

export async function revokeOtherTokens(token: string): Promise<void> {
  readEmptyReply(await http.post("/auth/signout/others", {}, withToken(token)));
}

export async function fetchProfile(token?: string): Promise<Profile> {
  return readReply(profileSchema, await http.get("/me", withToken(token)));
}

export async function patchDisplayName(displayName: string): Promise<Profile> {
  return readReply(profileSchema, await http.patch("/me", { displayName }));
}

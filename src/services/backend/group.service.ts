import { z } from "zod";

import { type Group, groupSchema, type Member } from "@/lib/api/group";

import { readEmptyReply, readReply } from "./backend-error";
import { http, withToken } from "./http";

const membersSchema = z.array(
  z.object({
    userId: z.string(),
    displayName: z.string(),
    sharing: z.boolean(),
    lastLat: z.number().nullable(),
    lastLon: z.number().nullable(),
    lastAt: z.number().nullable(),
  }),
);

const pathOf = (groupId: string): string => `/groups/${encodeURIComponent(groupId)}`;

export async function postGroup(name: string): Promise<Group> {
  return readReply(groupSchema, await http.post("/groups", { name }));
}

export async function postJoinCode(code: string): Promise<Group> {
  return readReply(groupSchema, await http.post("/groups/join", { code }));
}

export async function fetchMembers(groupId: string): Promise<Member[]> {
  return readReply(membersSchema, await http.get(`${pathOf(groupId)}/members`));
}

/** One's own id leaves. */
export async function removeMember(groupId: string, userId: string, token?: string): Promise<void> {
  readEmptyReply(await http.delete(`${pathOf(groupId)}/members/${encodeURIComponent(userId)}`, withToken(token)));
}

export async function deleteGroup(groupId: string): Promise<void> {
  readEmptyReply(await http.delete(pathOf(groupId)));
}

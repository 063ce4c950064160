import type { Member } from "@/lib/api/group";
import type { ServerEvent } from "@/lib/api/socket";
import type { LatLon } from "@/types/geo";

const STALE_AFTER_MS = 2 * 60_000;
const HIDDEN_AFTER_MS = 24 * 3600_000;

/** `at` is on the server's clock. */
export type SharedPosition = LatLon & { at: number };

export interface LiveMember {
  userId: string;
  displayName: string;
  sharing: boolean;
  position: SharedPosition | null;
}

/** By user id, in order of joining. */
export type Roster = Record<string, LiveMember>;

export interface SeenMember extends LiveMember {
  /** The position's age. Null with no position. */
  lastSeenMs: number | null;
  stale: boolean;
}

export function rosterOf(members: Member[]): Roster {
  return Object.fromEntries(
    members.map(({ userId, displayName, sharing, lastLat: lat, lastLon: lon, lastAt: at }) => {
      const position = lat === null || lon === null || at === null ? null : { lat, lon, at };
      return [userId, { userId, displayName, sharing, position }];
    }),
  );
}

/** Gives the same roster when the event changes nothing. An event may be applied twice. */
export function rosterAfter(roster: Roster, event: ServerEvent): Roster {
  if (!("userId" in event)) return roster;
  const { userId } = event;
  if (!Object.hasOwn(roster, userId)) {
    if (event.type !== "member_joined") return roster;
    return { ...roster, [userId]: { userId, displayName: event.displayName, sharing: false, position: null } };
  }

  const changed = (change: Partial<LiveMember>): Roster => ({ ...roster, [userId]: { ...roster[userId], ...change } });
  switch (event.type) {
    case "member_pos":
      return changed({ sharing: true, position: { lat: event.lat, lon: event.lon, at: event.at } });
    case "member_hidden":
      return changed({ sharing: false, position: null });
    case "member_renamed":
      return changed({ displayName: event.displayName });
    case "member_left":
      return Object.fromEntries(Object.entries(roster).filter(([id]) => id !== userId));
    default:
      return roster;
  }
}

export function seenAt(member: LiveMember, serverNow: number): SeenMember {
  const ageMs = member.position ? Math.max(0, serverNow - member.position.at) : Infinity;
  if (ageMs > HIDDEN_AFTER_MS) return { ...member, position: null, lastSeenMs: null, stale: false };
  return { ...member, lastSeenMs: ageMs, stale: ageMs > STALE_AFTER_MS };
}

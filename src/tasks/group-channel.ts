import type { ServerEvent } from "@/lib/api/socket";
import { rosterAfter, rosterOf } from "@/lib/live/roster";
import { positionDue, type Sent } from "@/lib/live/sharing";
import { fetchMembers } from "@/services/backend/group.service";
import { GroupSocket } from "@/services/live/group-socket";
import type { Sharer } from "@/services/live/sharing-choice";
import { endSession } from "@/store/account-store";
import { refreshGroup, setGroup } from "@/store/group-store";
import { useLiveStore } from "@/store/live-store";
import { useRideStore } from "@/store/ride-store";

import { IncomingClips } from "./group-clips";

export type Membership = Sharer & { token: string };

/** One rider's stay in one group: the members, the rider's own position and the clips that arrive. */
export class GroupChannel {
  private readonly socket: GroupSocket;
  private readonly clips = new IncomingClips();
  /** The server has said, since this socket opened, that the rider is in this group and no other. */
  private confirmed = false;
  /** While the members are being fetched, the events that the reply may be older than. */
  private meanwhile: ServerEvent[] | null = null;
  private sent: Sent | null = null;

  constructor(
    serverUrl: string,
    readonly membership: Membership,
  ) {
    useLiveStore.setState({ link: "connecting" });
    this.socket = new GroupSocket(serverUrl, membership.token, {
      onDrop: () => this.pause("connecting"),
      onEvent: (event) => this.hear(event),
      onSignedOut: endSession,
    });
    this.socket.tick();
  }

  tick(): void {
    this.socket.tick();
    this.sendPosition();
  }

  tellSharing(): void {
    this.sent = null;
    if (useLiveStore.getState().sharing) this.sendPosition();
    else this.hidePosition();
    // If the line is dead, the next socket says it again.
    this.socket.hurry();
  }

  close(): void {
    this.socket.close();
    this.clips.close();
    this.pause("off");
    useLiveStore.setState({ members: {} });
  }

  private pause(link: "connecting" | "off"): void {
    this.confirmed = false;
    this.meanwhile = this.sent = null;
    useLiveStore.setState({ link });
  }

  private async catchUp(): Promise<void> {
    const meanwhile: ServerEvent[] = (this.meanwhile = []);
    this.confirmed = false;
    // Sharing may have been turned off out of reach, even before a kill.
    if (!useLiveStore.getState().sharing) this.hidePosition();
    const [members, group] = await Promise.allSettled([fetchMembers(this.membership.groupId), refreshGroup()]);
    if (this.meanwhile !== meanwhile) return;
    this.meanwhile = null;
    // The next pong tries again.
    if (members.status === "rejected" || group.status === "rejected") return this.pause("connecting");
    this.confirmed = true;
    useLiveStore.setState({ link: "open", members: meanwhile.reduce(rosterAfter, rosterOf(members.value)) });
    this.sendPosition();
  }

  private hear(event: ServerEvent): void {
    const { userId, groupId } = this.membership;
    this.apply(event);
    switch (event.type) {
      case "pong":
        useLiveStore.setState({ serverAheadMs: event.now - Date.now() });
        if (!this.confirmed && !this.meanwhile) void this.catchUp();
        return;
      case "resync":
        return void this.catchUp();
      case "clip":
        if (event.groupId === groupId && event.userId !== userId) this.clips.add(event);
        return;
      case "group_changed":
        if (event.group.id === groupId) setGroup(event.group);
        return;
      case "group_closed":
        if (event.groupId === groupId) setGroup(null, "closed");
        return;
      case "member_left":
        if (event.userId !== userId) return;
        // A rider who left by themselves may be in another group by now.
        return event.removed ? setGroup(null, "removed") : void this.catchUp();
      case "error":
        if (event.error === "notMember") void this.catchUp();
    }
  }

  private apply(event: ServerEvent): void {
    this.meanwhile?.push(event);
    const before = useLiveStore.getState().members;
    const members = rosterAfter(before, event);
    if (members !== before) useLiveStore.setState({ members });
  }

  private hidePosition(): void {
    this.socket.send({ type: "stop_sharing" });
    this.apply({ type: "member_hidden", userId: this.membership.userId });
  }

  private sendPosition(): void {
    const { sharing, serverAheadMs } = useLiveStore.getState();
    // The real ride's, which has passed the gate, and never a preview's.
    const { fix } = useRideStore.getState().live;
    const now = Date.now();
    const position = sharing && this.confirmed && fix && positionDue(fix, this.sent, now, serverAheadMs);
    if (!position) return;
    this.sent = { fixAt: fix.at, at: now };
    this.socket.send({ type: "pos", ...position });
    // The server tells only the others.
    this.apply({ type: "member_pos", userId: this.membership.userId, ...position });
  }
}

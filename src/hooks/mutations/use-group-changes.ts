import { translator } from "@/i18n/translator";
import { postGroup, postJoinCode, removeMember } from "@/services/backend/group.service";
import { closeGroup, enterGroup, refreshGroup } from "@/store/group-store";

import { type ServerChange, useServerChange } from "./use-server-change";

export const useCreateGroup = (): ServerChange =>
  useServerChange(translator.t("group.create.failed"), (name) => enterGroup(() => postGroup(name)));

export const useJoinGroup = (): ServerChange =>
  useServerChange(translator.t("group.join.failed"), (code) => enterGroup(() => postJoinCode(code)));

export const useCloseGroup = (): ServerChange => useServerChange(translator.t("group.close.failed"), closeGroup);

export const useRemoveMember = (groupId: string): ServerChange =>
  useServerChange(translator.t("group.remove.failed"), async (userId) => {
    await removeMember(groupId, userId);
    // The join code is new. The socket brings it too, so a failure here is no failure to remove.
    await refreshGroup().catch(() => {});
  });

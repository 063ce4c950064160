import { translator } from "@/i18n/translator";
import { requestSmsCode, revokeOtherTokens } from "@/services/backend/account.service";
import { changeDisplayName, signInWithCode } from "@/store/account-store";

import { type ServerChange, useServerChange } from "./use-server-change";

export const useSendCode = (): ServerChange => useServerChange(translator.t("account.phone.failed"), requestSmsCode);

export const useCheckCode = (phone: string): ServerChange =>
  useServerChange(translator.t("account.code.failed"), (code) => signInWithCode(phone, code));

export const useChangeName = (): ServerChange => useServerChange(translator.t("common.saveFailed"), changeDisplayName);

export const useSignOutOthers = (): ServerChange =>
  useServerChange(translator.t("account.signOutOthers.failed"), revokeOtherTokens);

import { openURL } from "expo-linking";
import { isAvailableAsync, sendSMSAsync } from "expo-sms";

/** No platform says whether a text arrived, and Android does not even say whether it was sent. */
export type TextOutcome = "handedOver" | "cancelled" | "failed";

/** When the phone can't say, it is worth trying. */
export function canText(): Promise<boolean> {
  return isAvailableAsync().catch(() => true);
}

/** Opens the system's composer, and resolves when the rider comes back from it. Never rejects. */
export function composeText(phones: string[], message: string): Promise<TextOutcome> {
  return sendSMSAsync(phones, message).then(
    ({ result }) => (result === "cancelled" ? "cancelled" : "handedOver"),
    () => "failed",
  );
}

export function dial(number: string): Promise<unknown> {
  return openURL(`tel:${number}`);
}

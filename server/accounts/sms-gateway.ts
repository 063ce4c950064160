import { ApiError } from "../api-error";
import type { Config } from "../config";

/** Hands a text to the operator's gateway, or prints it when there is none. */
export async function sendSms(config: Config, to: string, text: string): Promise<void> {
  if (!config.SMS_GATEWAY_URL) return console.log(`SMS to ${to}: ${text}`);
  const fault = await fetch(config.SMS_GATEWAY_URL, {
    method: "POST",
    headers: {
      "content-type": "application/json",
      ...(config.SMS_GATEWAY_TOKEN && { authorization: `Bearer ${config.SMS_GATEWAY_TOKEN}` }),
    },
    body: JSON.stringify({ to, text }),
    redirect: "manual",
    signal: AbortSignal.timeout(config.SMS_GATEWAY_TIMEOUT_MS),
  }).then(
    async (response) => {
      await response.body?.cancel();
      return response.ok ? null : `status ${response.status}`;
    },
    // Not the message, which may quote the address and any key in it.
    (error: Error) => (error.cause as NodeJS.ErrnoException | undefined)?.code ?? error.name,
  );
  if (fault === null) return;
  console.error(`The SMS gateway failed: ${fault}.`);
  throw new ApiError(502, "smsFailed", "The code could not be sent. Try again later.");
}

import type { shareCode as shareOnPhone } from "./share-code";

export const shareCode: typeof shareOnPhone = async ({ code, invitation }) => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(code);
    return "copied";
  }
  await navigator.share({ text: invitation }).catch((error: Error) => {
    // The rider closed the sheet.
    if (error.name !== "AbortError") throw error;
  });
  return "offered";
};
